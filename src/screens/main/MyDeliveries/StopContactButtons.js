import {CallButton, DirectionsButton, Row} from '../../../components';

export const StopContactButtons = ({stop, isPlain}) => (
  <Row gap={0}>
    <DirectionsButton
      name={stop.retailerName}
      lat={stop.retailerLat}
      lng={stop.retailerLng}
      isPlain={isPlain}
    />
    <CallButton
      name={stop.retailerName}
      phone={stop.retailerPhone}
      isPlain={isPlain}
    />
  </Row>
);
