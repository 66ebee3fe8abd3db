import {observer} from 'mobx-react-lite';
import {Checkbox, Select} from './inputs';

export const SensorControls = observer(({biometrics, photos}) => (
  <section>
    <h2>Biometrics and camera</h2>
    <Checkbox
      label="Biometric enrolled"
      isChecked={biometrics.state.isEnrolled}
      onChange={biometrics.setEnrolled}
    />
    <Select
      label="Biometric result"
      value={biometrics.state.result}
      options={['success', 'cancelled', 'failed']}
      onChange={biometrics.setResult}
    />
    <Select
      label="Camera result"
      value={photos.state.result}
      options={['photo', 'cancelled', 'denied', 'unavailable']}
      onChange={photos.setResult}
    />
  </section>
));
