import {useTranslation} from 'react-i18next';
import {Card, Column, IconTile, Notice, Row, Text} from '../../../components';
import {
  STATUS_TONES,
  getDisplayStatus,
  isVoid,
} from '../../../models/order/order';
import {findDeliveryProof} from '../../../models/order/order-history';
import {translateReason} from '../../../models/reason/preset-reasons';
import {spacing} from '../../../theme';
import {formatDateTime} from '../../../utils/dates';
import {OrderSteps} from './OrderSteps';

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

export const OrderProgressCard = ({order}) => {
  const {t} = useTranslation();
  const status = getDisplayStatus(order);
  const changedAt =
    findDeliveryProof(order)?.deliveredAt ?? order.history.at(-1).at;
  const lastDelivery = order.deliveries.at(-1);
  const hasFailedAttempt = lastDelivery?.status === 'failed';
  const headlineKey = hasFailedAttempt ? 'attemptFailed' : status;
  return (
    <Card>
      <Row gap={spacing.gap}>
        <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
        <Column grow gap={1}>
          <Text variant="rowTitle" role="heading">
            {t(`orderDetail.headlines.${headlineKey}`)}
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
      {hasFailedAttempt && (
        <Notice
          tone="warning"
          text={t('orderDetail.attemptFailed', {
            reason: translateReason(lastDelivery.failureReason),
          })}
        />
      )}
      {!isVoid(order) && <OrderSteps order={order} />}
    </Card>
  );
};
