import {observer} from 'mobx-react-lite';
import {Checkbox} from './inputs';

export const NetworkControls = observer(({network}) => (
  <section>
    <h2>Network</h2>
    <Checkbox
      label="Connected"
      isChecked={network.state.isConnected}
      onChange={network.setConnected}
    />
  </section>
));
