import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useServices, useWorkspaceStore} from '../../hooks';
import {TrackingStore} from '../../models/tracking/tracking-store';
import {Notice} from '../Notice/Notice';

/** Says during work whether the location is shared, and renders nothing outside it. */
export const TrackingNotice = observer(({style}) => {
  const {t} = useTranslation();
  const {location} = useServices();
  const {status} = useWorkspaceStore(TrackingStore);
  if (status === 'blocked') {
    const action = {
      role: 'link',
      title: t('tracking.allow'),
      onPress: () => location.openSettings(),
    };
    return (
      <Notice
        tone="warning"
        icon="crosshairs-off"
        text={t('tracking.blocked')}
        action={action}
        style={style}
      />
    );
  }
  return (
    status === 'on' && (
      <Notice
        tone="success"
        icon="crosshairs-gps"
        text={t('tracking.on')}
        style={style}
      />
    )
  );
});
