import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  Column,
  Header,
  ImportButton,
  ListRow,
  RecordList,
  Screen,
  Text,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {PriceListStore} from '../../../models/price/price-list-store';
import {formatAmount} from '../../../utils/format-number';
import {describeProduct} from '../Catalog/product-row';
import {PriceSheet} from './PriceSheet';

const PriceRow = ({item, onPress}) => {
  const {t} = useTranslation();
  const {price, basePrice, currency, inStock} = item;
  return (
    <ListRow
      {...describeProduct(item)}
      trailing={
        <Column gap={2} style={styles.prices}>
          <Text
            variant="rowTitle"
            color={item.isOverridden ? 'primary' : 'title'}>
            {formatAmount(price, currency)}
          </Text>
          {price !== basePrice && (
            <Text variant="caption" style={styles.basePrice}>
              {formatAmount(basePrice, currency)}
            </Text>
          )}
          {!inStock && <Badge tone="danger" text={t('shop.outOfStock')} />}
        </Column>
      }
      onPress={onPress}
    />
  );
};

const PricesScreen = () => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(PriceListStore);
  const list = useMemo(() => store.createList(), [store]);
  const [editedItem, setEditedItem] = useState(null);

  return (
    <Screen
      header={
        <Header
          title={t('menu.Prices')}
          action={<ImportButton kind="prices" />}
        />
      }>
      <RecordList
        isGrouped
        list={list}
        searchPlaceholder={t('catalog.search')}
        empty={{title: t('shop.emptyTitle'), message: t('prices.emptyMessage')}}
        renderItem={item => (
          <PriceRow item={item} onPress={() => setEditedItem(item)} />
        )}
      />
      {editedItem && (
        <PriceSheet item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  prices: {alignItems: 'flex-end'},
  basePrice: {textDecorationLine: 'line-through'},
});

export default PricesScreen;
