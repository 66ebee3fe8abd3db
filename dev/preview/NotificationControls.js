import {observer} from 'mobx-react-lite';
import {Checkbox} from './inputs';

const MAX_NOTIFICATION_COUNT = 4;

export const NotificationControls = observer(
  ({notifications, backgroundFetch}) => (
    <section>
      <h2>Notifications</h2>
      <Checkbox
        label="Allowed"
        isChecked={notifications.state.isPermitted}
        onChange={notifications.setPermission}
      />
      <button onClick={backgroundFetch.emit}>Run background fetch</button>
      {notifications.state.shown
        .slice(-MAX_NOTIFICATION_COUNT)
        .map(({id, title, body}) => (
          <p key={id}>
            <button onClick={() => notifications.press(id)}>{title}</button>{' '}
            {body}
          </p>
        ))}
    </section>
  ),
);
