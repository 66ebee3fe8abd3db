import {useTranslation} from 'react-i18next';
import {Notice, PlacedOrderCard} from '../../../components';
import {translateReason} from '../../../models/reason/preset-reasons';
import {formatDateTime} from '../../../utils/dates';

/** An accepted or dispatched order, with its executive or its last failed attempt. */
export const OpenOrderCard = ({order, ...props}) => {
  const {t} = useTranslation();
  const {number, lineCount, delivery} = order;
  const details = [
    number,
    t('common.itemCount', {count: lineCount}),
    delivery?.deliveryUserName,
  ];
  return (
    <PlacedOrderCard order={order} details={details.filter(Boolean)} {...props}>
      {delivery?.status === 'failed' && (
        <Notice
          tone="warning"
          text={`${translateReason(delivery.failureReason)} · ${formatDateTime(delivery.statusChangedAt)}`}
        />
      )}
    </PlacedOrderCard>
  );
};
