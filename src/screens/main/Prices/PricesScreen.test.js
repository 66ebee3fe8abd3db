import {screen} from '@testing-library/react-native';
import {buildPage} from '../../../../test/fake-server';
import {pressButton} from '../../../../test/press-button';
import {buildProduct} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import PricesScreen from './PricesScreen';

const openOverriddenPrice = async price => {
  const item = buildProduct({
    productId: 'product-1',
    basePrice: '120.00',
    price,
    isOverridden: true,
    currency: 'INR',
  });
  const context = await renderScreen(PricesScreen, {
    role: 'distributor',
    routes: {
      'GET /price-list': buildPage([item]),
      'PUT /price-list/product-1': item,
    },
  });
  await context.user.press(await screen.findByText('Sunflower Oil 1 L'));
  return context;
};

const savePrice = async ({user, server}) => {
  await pressButton(user, 'Save');
  return server.listRequests('PUT /price-list/product-1')[0].body;
};

test('clearing the price returns the product to the price of the company', async () => {
  const context = await openOverriddenPrice('115.00');

  await pressButton(context.user, 'Clear');

  expect(await savePrice(context)).toEqual({price: null, inStock: true});
});

test('an override that equals the price of the company is kept', async () => {
  const context = await openOverriddenPrice('120.00');

  expect(await savePrice(context)).toEqual({price: '120.00', inStock: true});
});
