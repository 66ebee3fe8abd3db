import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks';
import {Notice} from '../Notice/Notice';

/** Explains the `errorCode` of `usePhotoCapture`, and renders nothing without one. */
export const PhotoErrorNotice = ({errorCode}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  if (errorCode === 'denied') {
    const action = {
      role: 'link',
      title: t('photos.openSettings'),
      onPress: () => links.openSettings(),
    };
    return <Notice tone="warning" text={t('photos.denied')} action={action} />;
  }
  return errorCode && <Notice tone="danger" text={t('photos.unavailable')} />;
};
