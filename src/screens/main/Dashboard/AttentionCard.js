import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, ListRow} from '../../../components';
import {sumBy} from '../../../utils/collections';
import {formatWholeAmount} from '../../../utils/format-figures';

/** The rows for what needs attention now, whichever period is chosen. */
export const AttentionCard = observer(({attention, currency}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {overdue, waitingOrders = []} = attention.data ?? {};
  const [largestBacklog] = waitingOrders;
  if (!overdue?.retailerCount && !largestBacklog) {
    return null;
  }

  return (
    <ListCard>
      {overdue.retailerCount > 0 && (
        <ListRow
          leading={<IconTile icon="store-clock-outline" tone="violet" />}
          title={t('dashboard.overdue', {count: overdue.retailerCount})}
          subtitle={t('dashboard.overdueValue', {
            amount: formatWholeAmount(overdue.weeklyValue, currency),
          })}
          onPress={() => navigation.navigate('OverdueRetailers')}
        />
      )}
      {largestBacklog && (
        <ListRow
          leading={<IconTile icon="clock-alert-outline" tone="warning" />}
          title={t('dashboard.waiting', {
            count: sumBy(waitingOrders, item => item.orderCount),
          })}
          subtitle={
            waitingOrders.length > 1
              ? t('dashboard.waitingMostAt', {
                  name: largestBacklog.distributorName,
                  orderCount: largestBacklog.orderCount,
                })
              : t('dashboard.waitingAt', {name: largestBacklog.distributorName})
          }
          onPress={() => navigation.navigate('Orders', {statusFilter: 'new'})}
        />
      )}
    </ListCard>
  );
});
