import {TEST_LOGINS} from '../../dev/test-logins';
import {getDemoActor} from '../support/api';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {photographScreen, photographState} from '../support/photograph';

test('usual order and scheme prompts', async ({openPhone}) => {
  const phone = await openPhone(await getDemoActor(TEST_LOGINS.Retailer));
  await phone.expectText('Your usual order');
  await photographScreen(phone, 'usual-order');
  await phone.press('Offers', 'radio');
  await phone.addToCart('Masala Chips 50 g', 28);
  await phone.addToCart('Assam Tea 1 kg', 4);
  await photographScreen(phone, 'scheme-prompt-shop');
  await phone.press(/View cart/);
  await photographScreen(phone, 'scheme-prompt-cart');
  await phone.openTab('Shop');
  await phone.press(/^Your usual order/);
  await photographScreen(phone, 'usual-order-sheet');
  await phone.press('Add all');
  await photographState(phone, 'usual-order-added');
});

test('order again', async ({openPhone}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  await network.placeOrder(product);
  await network.admin.patch(`/products/${product.id}`, {active: false});
  const phone = await openPhone(network.retailer);
  await phone.openTab('My orders');
  await phone.press(/SF-000001/);
  await photographScreen(phone, 'order-again');
  await phone.press('Order again');
  await phone.expectText('No longer sold');
  await photographScreen(phone, 'order-again-unavailable');
});
