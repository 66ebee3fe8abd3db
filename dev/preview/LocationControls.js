import {observer} from 'mobx-react-lite';
import {Checkbox, NumberInput, Select} from './inputs';

export const LocationControls = observer(({location, MapView}) => {
  const {permission, signal, position, trackingNotification} = location.state;
  return (
    <section>
      <h2>Location</h2>
      <Select
        label="Permission"
        value={permission}
        options={['granted', 'approximate', 'denied', 'undetermined']}
        onChange={location.setPermission}
      />
      <Select
        label="Signal"
        value={signal}
        options={['ok', 'disabled', 'timeout']}
        onChange={location.setSignal}
      />
      <NumberInput
        label="Latitude"
        value={position.lat}
        step={0.0005}
        onChange={lat => location.setPosition({lat})}
      />
      <NumberInput
        label="Longitude"
        value={position.lng}
        step={0.0005}
        onChange={lng => location.setPosition({lng})}
      />
      <Checkbox
        label="Mocked position"
        isChecked={position.mocked}
        onChange={mocked => location.setPosition({mocked})}
      />
      <Checkbox
        label="Map available"
        isChecked={MapView.isAvailable()}
        onChange={MapView.setAvailable}
      />
      <p>Tracking: {trackingNotification?.title ?? 'off'}</p>
    </section>
  );
});
