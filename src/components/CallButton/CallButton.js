import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks';
import {IconButton} from '../IconButton/IconButton';

/** `isPlain` omits the tinted square, for a header. */
export const CallButton = ({name, phone, isPlain}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <IconButton
      icon="phone-outline"
      tone={isPlain ? undefined : 'success'}
      label={t('common.call', {name})}
      onPress={() => links.callPhone(phone)}
    />
  );
};
