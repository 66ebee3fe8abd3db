import {observer} from 'mobx-react-lite';

const MESSAGE_TYPES = ['order', 'catalog', 'ready'];

export const PushControls = observer(({apiUrl, generateId, push}) => {
  const {credentials} = push.state;
  const isDisabled = !credentials?.membershipId;

  // A message carries only an id, so the notification must exist on the server.
  const emitNotification = async () => {
    const response = await fetch(`${apiUrl}/dev/notifications`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${credentials.token}`,
        'X-Membership-Id': credentials.membershipId,
      },
    });
    push.emit({type: 'notification', id: await response.json()});
  };

  return (
    <section>
      <h2>Push test messages</h2>
      <button disabled={isDisabled} onClick={emitNotification}>
        notification
      </button>
      {MESSAGE_TYPES.map(type => (
        <button
          key={type}
          disabled={isDisabled}
          onClick={() => push.emit({type, id: generateId()})}>
          {type}
        </button>
      ))}
    </section>
  );
});
