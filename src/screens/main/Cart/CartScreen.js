import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Header, Screen} from '../../../components';
import {useCart} from '../../../hooks';
import {CartEditor} from './CartEditor';

/** The retailer's Cart tab, or with `route.params.retailer` a sales executive's cart. */
const CartScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {cart} = useCart(route.params?.retailer);
  const isOwnCart = !route.params?.retailer;

  const showConfirmation = items => {
    if (!isOwnCart) {
      // Leaves this screen and the Shop screen below it.
      navigation.pop(2);
    }
    navigation.navigate('OrderPlaced', {items});
  };

  if (cart?.lines.size > 0) {
    return (
      <CartEditor
        cart={cart}
        title={t('tabs.CartTab')}
        onPlaced={showConfirmation}
      />
    );
  }
  return (
    <Screen
      header={
        <Header title={t('tabs.CartTab')} subtitle={cart?.distributor.name} />
      }>
      <EmptyState
        icon="cart-outline"
        title={t('cart.emptyTitle')}
        message={t('cart.emptyMessage')}>
        <Button
          title={t('cart.browse')}
          onPress={() =>
            isOwnCart ? navigation.navigate('ShopTab') : navigation.goBack()
          }
        />
      </EmptyState>
    </Screen>
  );
});

export default CartScreen;
