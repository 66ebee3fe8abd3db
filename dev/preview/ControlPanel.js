import {createPortal} from 'react-dom';
import {LoginControls} from './LoginControls';
import {NetworkControls} from './NetworkControls';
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
      <SentMessages apiUrl={services.apiUrl} />
    </>,
    container,
  );
