import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks';
import {Notice} from '../Notice/Notice';

/** Explains the `code` with which `location.getCurrentPosition` failed. */
export const LocationErrorNotice = ({code}) => {
  const {t} = useTranslation();
  const {location} = useServices();
  const settingsLink = {
    role: 'link',
    title: t('locationErrors.openSettings'),
    onPress: () => location.openSettings(code),
  };
  return (
    <Notice
      tone="danger"
      icon="map-marker-off-outline"
      text={t(`locationErrors.${code}`)}
      action={code === 'timeout' ? undefined : settingsLink}
    />
  );
};
