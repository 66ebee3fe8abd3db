import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {Notice} from '../../../components';
import {useServices} from '../../../hooks';

/** Shown while the phone blocks the app's notifications. */
export const PermissionNotice = () => {
  const {t} = useTranslation();
  const {links, notifications} = useServices();
  const [isPermitted, setIsPermitted] = useState(true);

  useEffect(() => {
    const checkPermission = () =>
      notifications.checkPermission().then(setIsPermitted);
    checkPermission();
    // The user changes the permission in the settings app, and returns.
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [notifications]);

  return (
    !isPermitted && (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        text={t('notifications.blocked')}
        action={{
          role: 'link',
          title: t('notifications.openSettings'),
          onPress: () => links.openSettings(),
        }}
      />
    )
  );
};
