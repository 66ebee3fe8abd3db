import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  Column,
  Icon,
  IconTile,
  Notice,
  Row,
  Text,
} from '../../../components';
import {
  STATUS_TONES,
  getDisplayStatus,
  isVoid,
} from '../../../models/order/order';
import {findDeliveryProof} from '../../../models/order/order-history';
import {translateReason} from '../../../models/reason/preset-reasons';
import {createStyles, spacing} from '../../../theme';
import {formatDateTime} from '../../../utils/dates';

const STEPS = ['submitted', 'accepted', 'dispatched', 'delivered'];
const STATUS_ICONS = {
  submitted: 'clock-outline',
  accepted: 'clipboard-check-outline',
  dispatched: 'truck-fast-outline',
  delivered: 'package-variant-closed-check',
  partially_delivered: 'package-variant-minus',
  nothing_delivered: 'package-variant-remove',
  rejected: 'close-circle-outline',
  cancelled: 'cancel',
};

const Timeline = ({reachedCount}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const renderLink = (isVisible, isReached) => (
    <View
      style={[
        styles.link,
        isVisible && (isReached ? styles.reachedLink : styles.pendingLink),
      ]}
    />
  );
  return (
    <Row gap={0} style={styles.timeline}>
      {STEPS.map((step, index) => {
        const isReached = index < reachedCount;
        return (
          <Column key={step} grow gap={4}>
            <Row gap={0}>
              {renderLink(index > 0, isReached)}
              <Icon
                name={isReached ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isReached ? 'primary' : 'border'}
              />
              {renderLink(index < STEPS.length - 1, index + 1 < reachedCount)}
            </Row>
            <Text
              variant="tab"
              color={isReached ? 'title' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.1}>
              {t(`orderStatus.${step}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
};

export const OrderProgressCard = ({order}) => {
  const {t} = useTranslation();
  const status = getDisplayStatus(order);
  const changedAt =
    findDeliveryProof(order)?.deliveredAt ?? order.history.at(-1).at;
  const lastDelivery = order.deliveries.at(-1);
  const reachedCount =
    status === 'nothing_delivered' ? STEPS.length - 1 : order.history.length;
  return (
    <Card>
      <Row gap={spacing.gap}>
        <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
        <Column grow gap={1}>
          <Text variant="rowTitle" role="heading">
            {t(`orderDetail.headlines.${status}`)}
          </Text>
          <Text variant="caption">{`${t(`orderStatus.${status}`)} · ${formatDateTime(changedAt)}`}</Text>
        </Column>
      </Row>
      {order.rejectReason && (
        <Notice
          tone="danger"
          icon="message-text-outline"
          text={translateReason(order.rejectReason)}
        />
      )}
      {lastDelivery?.status === 'failed' && (
        <Notice
          tone="warning"
          text={t('orderDetail.attemptFailed', {
            reason: translateReason(lastDelivery.failureReason),
          })}
        />
      )}
      {!isVoid(order) && <Timeline reachedCount={reachedCount} />}
    </Card>
  );
};

const useStyles = createStyles(colors => ({
  timeline: {alignItems: 'flex-start', marginHorizontal: -spacing.inner},
  link: {flex: 1, height: 2},
  reachedLink: {backgroundColor: colors.primary},
  pendingLink: {backgroundColor: colors.border},
}));
