import {useTranslation} from 'react-i18next';
import {ReasonSheet} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {listPresetReasons} from '../../../models/reason/preset-reasons';
import {VisitStore} from '../../../models/visit/visit-store';

export const SkipSheet = ({retailer, onClose}) => {
  const {t} = useTranslation();
  const visits = useWorkspaceStore(VisitStore);
  return (
    <ReasonSheet
      title={t('route.skipTitle', {name: retailer.name})}
      suggestions={listPresetReasons('skip')}
      submitTitle={t('route.skipShop')}
      variant="primary"
      onSubmit={reason => visits.skipStop(retailer, reason)}
      onClose={onClose}
    />
  );
};
