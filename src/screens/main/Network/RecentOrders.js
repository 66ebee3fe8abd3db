import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, Card, RetryNotice, Section, Text} from '../../../components';
import {useResourceWatch} from '../../../hooks';
import {PartyOrderCard, usePartyOrders} from './party-orders';

const SHOWN_ORDER_COUNT = 3;

/** The newest orders of the shop `retailerId` or of the distributor `distributorId`. */
export const RecentOrders = observer(({name, retailerId, distributorId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = usePartyOrders({retailerId, distributorId});
  useResourceWatch(list);

  return (
    <Section title={t('network.recentOrders')}>
      {list.error && !list.data && (
        <RetryNotice error={list.error} onRetry={list.load} />
      )}
      {(list.isEmpty || (!list.data && !list.error)) && (
        <Card>
          <Text color="muted">
            {list.isEmpty ? t('orders.emptyTitle') : t('common.loading')}
          </Text>
        </Card>
      )}
      {list.items.slice(0, SHOWN_ORDER_COUNT).map(order => (
        <PartyOrderCard key={order.id} order={order} retailerId={retailerId} />
      ))}
      {list.items.length > SHOWN_ORDER_COUNT && (
        <Button
          compact
          variant="secondary"
          title={t('network.allOrders')}
          onPress={() =>
            navigation.navigate('PartyOrders', {
              name,
              retailerId,
              distributorId,
            })
          }
        />
      )}
    </Section>
  );
});
