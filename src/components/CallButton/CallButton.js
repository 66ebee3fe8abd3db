import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks';
import {IconButton} from '../IconButton/IconButton';

export const CallButton = ({name, phone}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <IconButton
      icon="phone-outline"
      tone="success"
      label={t('common.call', {name})}
      onPress={() => links.callPhone(phone)}
    />
  );
};
