import {useTranslation} from 'react-i18next';
import {CallButton, Header} from '../../../components';
import {describeCategoryAndArea} from '../Route/stop-labels';

export const VisitHeader = ({retailer: {name, category, areaName, phone}}) => {
  // Renders the category again when the language changes.
  useTranslation();
  return (
    <Header
      title={name}
      subtitle={category && describeCategoryAndArea({category, areaName})}
      action={phone && <CallButton isPlain name={name} phone={phone} />}
    />
  );
};
