import {observer} from 'mobx-react-lite';

export const NetworkControls = observer(({network}) => (
  <section>
    <h2>Network</h2>
    <label>
      <input
        type="checkbox"
        checked={network.state.isConnected}
        onChange={event => network.setConnected(event.target.checked)}
      />
      Connected
    </label>
  </section>
));
