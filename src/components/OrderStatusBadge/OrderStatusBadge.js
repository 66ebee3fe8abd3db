import {useTranslation} from 'react-i18next';
import {STATUS_TONES, getDisplayStatus} from '../../models/order/order';
import {Badge} from '../Badge/Badge';

export const OrderStatusBadge = ({order}) => {
  const {t} = useTranslation();
  const status = getDisplayStatus(order);
  return (
    <Badge text={t(`orderStatus.${status}`)} tone={STATUS_TONES[status]} />
  );
};
