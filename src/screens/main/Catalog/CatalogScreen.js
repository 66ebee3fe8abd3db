import {useMemo} from 'react';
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
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {ProductCatalogStore} from '../../../models/product/product-catalog-store';
import {formatAmount} from '../../../utils/format-number';
import {describeProduct} from './product-row';

const CatalogScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {currency} = useWorkspace().membership;
  const store = useWorkspaceStore(ProductCatalogStore);
  const list = useMemo(() => store.createList(), [store]);
  const openForm = product => navigation.navigate('ProductForm', {product});

  const renderProduct = product => (
    <ListRow
      {...describeProduct(product)}
      trailing={
        <Column gap={4} style={styles.price}>
          <Text variant="rowTitle">
            {formatAmount(product.basePrice, currency)}
          </Text>
          {!product.active && <Badge text={t('common.inactive')} />}
        </Column>
      }
      onPress={() => openForm(product)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('tabs.CatalogTab')}
          action={<ImportButton kind="products" />}
        />
      }>
      <RecordList
        isGrouped
        list={list}
        searchPlaceholder={t('catalog.search')}
        empty={{
          title: t('catalog.emptyTitle'),
          message: t('catalog.emptyMessage'),
          children: <ImportButton hasTitle kind="products" />,
        }}
        addTitle={t('catalog.add')}
        onAdd={() => openForm()}
        renderItem={renderProduct}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({price: {alignItems: 'flex-end'}});

export default CatalogScreen;
