import {createPortal} from 'react-dom';
import {DeviceOutput} from './DeviceOutput';
import {LocationControls} from './LocationControls';
import {LoginControls} from './LoginControls';
import {NetworkControls} from './NetworkControls';
import {NotificationControls} from './NotificationControls';
import {PushControls} from './PushControls';
import {SensorControls} from './SensorControls';
import {SentMessages} from './SentMessages';

const container = window.parent.document.getElementById('panel');
// A reload of the app's frame leaves the previous panel in the parent page.
container?.replaceChildren();

/** Renders beside the phone frame of /preview, and nothing on /preview/app. */
export const ControlPanel = ({services}) =>
  container &&
  createPortal(
    <>
      <LoginControls services={services} />
      <NetworkControls network={services.network} />
      <LocationControls {...services} />
      <SensorControls {...services} />
      <NotificationControls {...services} />
      <PushControls {...services} />
      <SentMessages apiUrl={services.apiUrl} />
      <DeviceOutput {...services} />
    </>,
    container,
  );
