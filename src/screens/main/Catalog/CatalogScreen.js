import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AddButton,
  Badge,
  Button,
  Column,
  EmptyState,
  Header,
  ImportButton,
  ListRow,
  PagedListView,
  ProductThumbnail,
  Screen,
  SearchField,
  Text,
  Toolbar,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {ProductCatalogStore} from '../../../models/product/product-catalog-store';
import {formatAmount} from '../../../utils/format-number';

const CatalogScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {currency} = useWorkspace().membership;
  const store = useWorkspaceStore(ProductCatalogStore);
  const list = useMemo(() => store.createList(), [store]);
  const openForm = product => navigation.navigate('ProductForm', {product});

  const renderProduct = product => (
    <ListRow
      leading={<ProductThumbnail product={product} size={48} />}
      title={product.name}
      subtitle={`${product.sku} · ${product.brand}`}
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
      {!list.isEmpty && (
        <Toolbar>
          <SearchField list={list} placeholder={t('catalog.search')} />
        </Toolbar>
      )}
      <PagedListView
        list={list}
        isGrouped
        hasFloatingControl
        renderItem={renderProduct}
        emptyState={
          <EmptyState
            title={t('catalog.emptyTitle')}
            message={t('catalog.emptyMessage')}>
            <Button
              icon="plus"
              title={t('catalog.add')}
              onPress={() => openForm()}
            />
            <ImportButton hasTitle kind="products" />
          </EmptyState>
        }
      />
      {!list.isEmpty && (
        <AddButton label={t('catalog.add')} onPress={() => openForm()} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({price: {alignItems: 'flex-end'}});

export default CatalogScreen;
