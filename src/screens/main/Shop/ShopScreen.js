import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ListSkeleton,
  ResourceView,
  Screen,
} from '../../../components';
import {useCart} from '../../../hooks';
import {CartBar} from './CartBar';
import {ProductBrowser} from './ProductBrowser';
import {ShopHeader} from './ShopHeader';

/** The retailer's Shop tab, or with `route.params.retailer` a sales executive's order screen. */
const ShopScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {shop, retailer, cart} = useCart(route.params?.retailer);
  const skeleton = <ListSkeleton />;
  const openCart = () =>
    route.params?.retailer
      ? navigation.navigate('Cart', route.params)
      : navigation.navigate('CartTab');

  return (
    <Screen
      header={
        <ShopHeader
          shop={shop}
          retailer={retailer}
          distributor={cart?.distributor}
        />
      }>
      {cart ? (
        <ResourceView resource={cart.catalogResource} skeleton={skeleton}>
          {() => (
            <>
              <ProductBrowser key={cart.distributor.id} cart={cart} />
              <CartBar cart={cart} onPress={openCart} />
            </>
          )}
        </ResourceView>
      ) : (
        <ResourceView resource={shop.distributors} skeleton={skeleton}>
          {() => (
            <EmptyState
              icon="truck-outline"
              title={t('shop.noDistributorTitle')}
              message={t('shop.noDistributorMessage')}
              onRefresh={shop.distributors.load}>
              <Button
                variant="secondary"
                title={t('sync.checkAgain')}
                onPress={shop.distributors.load}
              />
            </EmptyState>
          )}
        </ResourceView>
      )}
    </Screen>
  );
});

export default ShopScreen;
