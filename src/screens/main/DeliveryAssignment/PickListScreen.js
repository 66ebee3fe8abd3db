import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Header,
  List,
  ListRow,
  ListSkeleton,
  ProductThumbnail,
  ResourceView,
  Screen,
  Text,
  ValueRow,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {DeliveryPlanningStore} from '../../../models/delivery/delivery-planning-store';
import {sumBy} from '../../../utils/collections';
import {formatNumber} from '../../../utils/format-number';
import {runWithToast} from '../../../utils/toasts';

const PickListRow = ({row}) => {
  const {t} = useTranslation();
  const {sku, paidQty, freeQty, caseCount, looseQty} = row;
  const units = {paid: formatNumber(paidQty), free: formatNumber(freeQty)};
  const cases = t('pickList.caseCount', {count: caseCount});
  return (
    <ListRow
      leading={<ProductThumbnail product={row} size={44} />}
      title={row.name}
      subtitle={
        freeQty > 0 ? `${sku} · ${t('pickList.paidAndFree', units)}` : sku
      }
      trailing={
        <Column gap={0}>
          <Text variant="title" align="right" tabular>
            {formatNumber(row.totalQty)}
          </Text>
          {caseCount > 0 && row.packSize > 1 && (
            <Text variant="caption" align="right">
              {looseQty > 0 ? `${cases} + ${looseQty}` : cases}
            </Text>
          )}
        </Column>
      }
    />
  );
};

const PickListTotals = ({rows}) => {
  const {t} = useTranslation();
  const formatSum = field => formatNumber(sumBy(rows, row => row[field]));
  return (
    <Card>
      <ValueRow label={t('pickList.paidUnits')} value={formatSum('paidQty')} />
      <ValueRow label={t('pickList.freeUnits')} value={formatSum('freeQty')} />
      <ValueRow
        isTotal
        label={t('pickList.totalUnits')}
        value={formatSum('totalQty')}
      />
    </Card>
  );
};

/** The units to load for `route.params.orderIds`. */
const PickListScreen = observer(({route}) => {
  const {t} = useTranslation();
  const {orderIds} = route.params;
  const store = useWorkspaceStore(DeliveryPlanningStore);
  const resource = useMemo(
    () => store.createPickList(orderIds),
    [store, orderIds],
  );

  return (
    <Screen
      header={
        <Header
          title={t('pickList.title')}
          subtitle={t('inbox.orderCount', {count: orderIds.length})}
        />
      }
      footer={
        resource.data && (
          <Button
            grow
            icon="share-variant-outline"
            title={t('pickList.share')}
            onPress={() => runWithToast(() => store.sharePickList(orderIds))}
          />
        )
      }>
      <ResourceView resource={resource} skeleton={<ListSkeleton />}>
        {({rows}) => (
          <List
            isGrouped
            items={rows}
            keyExtractor={row => row.productId}
            onRefresh={resource.load}
            renderItem={row => <PickListRow row={row} />}
            footer={<PickListTotals rows={rows} />}
          />
        )}
      </ResourceView>
    </Screen>
  );
});

export default PickListScreen;
