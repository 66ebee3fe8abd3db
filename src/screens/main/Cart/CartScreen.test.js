import {screen} from '@testing-library/react-native';
import {fillCart} from '../../../../test/fill-cart';
import {pressButton} from '../../../../test/press-button';
import {
  buildOrder,
  buildScheme,
  buildShopRoutes,
} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import CartScreen from './CartScreen';

const renderCart = routes =>
  renderScreen(CartScreen, {
    role: 'retailer',
    routes: {...buildShopRoutes({schemes: [buildScheme()]}), ...routes},
    prepare: fillCart,
  });

test('the cart shows the scheme discount', async () => {
  await renderCart();

  expect(await screen.findByText('−₹60.00')).toBeOnTheScreen();
});

test('the confirmation shows the order number', async () => {
  const {user} = await renderCart({
    'POST /orders': buildOrder(),
  });

  await pressButton(user, 'Place order · ₹540.00');

  expect(await screen.findByText('SF-000001')).toBeOnTheScreen();
});
