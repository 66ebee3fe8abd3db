import {useTranslation} from 'react-i18next';
import {Header, RecordList, Screen} from '../../../components';
import {PartyOrderCard, usePartyOrders} from './party-orders';

const PartyOrdersScreen = ({route}) => {
  const {t} = useTranslation();
  const {name, retailerId} = route.params;
  const list = usePartyOrders(route.params);
  return (
    <Screen header={<Header title={t('tabs.InboxTab')} subtitle={name} />}>
      <RecordList
        list={list}
        searchPlaceholder={
          retailerId ? t('orders.searchByNumber') : t('orders.search')
        }
        empty={{
          icon: 'receipt-text-outline',
          title: t('orders.emptyTitle'),
          message: t('orders.emptyMessage'),
        }}
        renderItem={order => (
          <PartyOrderCard order={order} retailerId={retailerId} />
        )}
      />
    </Screen>
  );
};

export default PartyOrdersScreen;
