import {useTranslation} from 'react-i18next';
import {Card, Column, Icon, Row, Text} from '../../../components';
import {STATUS_TONES} from '../../../models/order/order';
import {listOrderEvents} from '../../../models/order/order-history';
import {translateReason} from '../../../models/reason/preset-reasons';
import {formatDateTime} from '../../../utils/dates';

const DELIVERY_EVENT_TONES = {
  assigned: 'muted',
  out: 'violet',
  failed: 'danger',
};

export const OrderHistoryCard = ({order}) => {
  const {t} = useTranslation();
  return (
    <Card title={t('orderDetail.history')}>
      {listOrderEvents(order).map(({type, at, name, reason}) => (
        <Row key={`${type}:${at}`} accessible>
          <Icon
            name="circle"
            size={10}
            color={STATUS_TONES[type] ?? DELIVERY_EVENT_TONES[type]}
          />
          <Column grow gap={0}>
            <Text>
              {type in STATUS_TONES
                ? t(`orderStatus.${type}`)
                : t(`orderDetail.events.${type}`, {name})}
            </Text>
            {reason && <Text variant="caption">{translateReason(reason)}</Text>}
          </Column>
          <Text variant="caption" tabular>
            {formatDateTime(at)}
          </Text>
        </Row>
      ))}
    </Card>
  );
};
