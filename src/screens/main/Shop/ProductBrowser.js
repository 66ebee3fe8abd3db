import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Chips,
  EmptyState,
  List,
  NoResults,
  SearchField,
  Toolbar,
} from '../../../components';
import {useIsShort} from '../../../hooks';
import {ProductRow} from './ProductRow';
import {UsualOrderCard} from './UsualOrderCard';
import {useQuantitySheet} from './use-quantity-sheet';

const ALL = 'all';
const OFFERS = 'offers';
const BRAND_PREFIX = 'brand:';
// Each chip is a mounted view. The other brands are found by search.
const MAX_BRAND_CHIP_COUNT = 30;

const applyFilter = (cart, products, filter) => {
  if (filter === OFFERS) {
    return products.filter(product => cart.listSchemes(product).length > 0);
  }
  const brand = filter.slice(BRAND_PREFIX.length);
  return filter === ALL
    ? products
    : products.filter(product => product.brand === brand);
};

/** Search, filters and the product list. It reads no quantity, so a stepper tap skips it. */
export const ProductBrowser = observer(({cart}) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(ALL);
  const [quantitySheet, editQuantity] = useQuantitySheet(cart);
  const isShort = useIsShort();
  const {catalog, catalogResource} = cart;

  if (catalog.products.length === 0) {
    return (
      <EmptyState
        title={t('shop.emptyTitle')}
        message={t('shop.emptyMessage')}
        onRefresh={catalogResource.load}
      />
    );
  }

  const products = applyFilter(
    cart,
    catalog.searchProducts(searchText),
    filter,
  );
  const filterOptions = [
    {value: ALL, label: t('common.all')},
    {value: OFFERS, label: t('shop.offers')},
    ...catalog.brands
      .slice(0, MAX_BRAND_CHIP_COUNT)
      .map(brand => ({value: BRAND_PREFIX + brand, label: brand})),
  ];
  // On a short screen the card scrolls with the products, to leave them room.
  const usualOrderCard = (
    <UsualOrderCard
      cart={cart}
      isHidden={searchText !== ''}
      isInList={isShort}
    />
  );
  const emptyState = searchText.trim() ? (
    <NoResults query={searchText.trim()} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon="tag-outline"
      title={t('shop.noOffersTitle')}
      message={t('shop.noOffersMessage')}>
      <Button
        variant="secondary"
        title={t('shop.showAll')}
        onPress={() => setFilter(ALL)}
      />
    </EmptyState>
  );

  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t('catalog.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!isShort && usualOrderCard}
        <Chips options={filterOptions} value={filter} onChange={setFilter} />
      </Toolbar>
      {products.length === 0 ? (
        emptyState
      ) : (
        <List
          isGrouped
          items={products}
          ListHeaderComponent={isShort ? usualOrderCard : null}
          scrollResetKey={`${filter} ${searchText}`}
          onRefresh={catalogResource.load}
          renderItem={product => (
            <ProductRow
              cart={cart}
              product={product}
              onEditQuantity={editQuantity}
            />
          )}
        />
      )}
      {quantitySheet}
    </>
  );
});
