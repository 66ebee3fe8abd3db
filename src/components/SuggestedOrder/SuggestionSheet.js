import {Button} from '../Button/Button';
import {Sheet} from '../Sheet/Sheet';
import {SuggestionRow} from './SuggestionRow';

/** Lists every suggestion above the button that accepts them. */
export const SuggestionSheet = ({
  suggestions,
  acceptTitle,
  onAccept,
  onClose,
  ...props
}) => {
  const accept = () => {
    onClose();
    onAccept();
  };
  return (
    <Sheet
      onClose={onClose}
      footer={<Button title={acceptTitle} onPress={accept} />}
      {...props}>
      {suggestions.map(suggestion => (
        <SuggestionRow key={suggestion.productId} suggestion={suggestion} />
      ))}
    </Sheet>
  );
};
