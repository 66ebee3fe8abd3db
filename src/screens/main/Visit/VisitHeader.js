import {useTranslation} from 'react-i18next';
import {Header, IconButton} from '../../../components';
import {useServices} from '../../../hooks';
import {formatCategory} from '../../../models/retailer/category';

export const VisitHeader = ({retailer: {name, category, areaName, phone}}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <Header
      title={name}
      subtitle={category && `${formatCategory(category)} · ${areaName}`}
      action={
        phone && (
          <IconButton
            icon="phone-outline"
            label={t('common.call', {name})}
            onPress={() => links.callPhone(phone)}
          />
        )
      }
    />
  );
};
