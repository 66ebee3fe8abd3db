import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge, Button, Card, Row} from '../../../components';
import {createStyles} from '../../../theme';
import {CallShopButton, DirectionsButton} from './ShopLinks';
import {StopRow} from './StopRow';

export const NextStopCard = ({stop, isOut}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <StopRow
        stop={stop}
        tone="primary"
        trailing={<Badge tone="primary" text={t('delivery.next')} />}
      />
      <Row gap={0} style={styles.actions}>
        <Button
          grow
          compact
          variant={isOut ? 'primary' : 'secondary'}
          icon="package-variant-closed-check"
          title={t('delivery.deliver')}
          onPress={() =>
            navigation.navigate('DeliveryDetail', {deliveryId: stop.id})
          }
          style={styles.deliver}
        />
        <DirectionsButton stop={stop} tone="primary" />
        <CallShopButton stop={stop} tone="success" />
      </Row>
    </Card>
  );
};

const useStyles = createStyles(colors => ({
  card: {
    gap: 0,
    paddingTop: 2,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  actions: {marginRight: -4},
  deliver: {marginRight: 4},
}));
