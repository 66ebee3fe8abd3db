import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  Button,
  CallButton,
  DirectionsButton,
  HighlightedCard,
  Row,
} from '../../../components';
import {StopRow} from './StopRow';

export const NextStopCard = ({stop, isOut}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <HighlightedCard>
      <StopRow
        stop={stop}
        tone="primary"
        trailing={<Badge tone="primary" text={t('delivery.next')} />}
      />
      <Row gap={4} style={styles.actions}>
        <Button
          grow
          compact
          variant={isOut ? 'primary' : 'secondary'}
          icon="package-variant-closed-check"
          title={t('delivery.deliver')}
          onPress={() =>
            navigation.navigate('DeliveryDetail', {deliveryId: stop.id})
          }
        />
        <Row gap={0}>
          <DirectionsButton
            name={stop.retailerName}
            lat={stop.retailerLat}
            lng={stop.retailerLng}
          />
          <CallButton name={stop.retailerName} phone={stop.retailerPhone} />
        </Row>
      </Row>
    </HighlightedCard>
  );
};

const styles = StyleSheet.create({
  // The icon buttons' targets are larger than their tiles.
  actions: {marginVertical: -4, marginRight: -4},
});
