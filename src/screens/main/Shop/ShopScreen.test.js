import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../../test/press-button';
import {
  buildProduct,
  buildScheme,
  buildShopRoutes,
} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import {CartProductRow} from './CartProductRow';
import ShopScreen from './ShopScreen';

// The real row, wrapped to record its renders.
jest.mock('./CartProductRow', () => ({
  CartProductRow: jest.fn(
    jest.requireActual('./CartProductRow').CartProductRow,
  ),
}));

const OIL = 'Sunflower Oil 1 L';

const renderShop = () =>
  renderScreen(ShopScreen, {
    role: 'retailer',
    routes: buildShopRoutes({
      products: [
        buildProduct(),
        buildProduct({id: 'product-2', name: 'Assam Tea', brand: 'Tealeaf'}),
      ],
      schemes: [buildScheme()],
    }),
  });

const typeQuantity = async (user, text) => {
  await pressButton(user, `Add ${OIL}`);
  await pressButton(user, `Quantity of ${OIL}: 1`);
  await user.paste(screen.getByLabelText('Quantity'), text);
  await pressButton(user, 'Done');
};

test('the cart bar shows the net after the scheme', async () => {
  const {user} = await renderShop();

  await typeQuantity(user, '5');

  expect(await screen.findByText('1 item · ₹540.00')).toBeOnTheScreen();
});

test('a quantity above 99,999 is refused at the field', async () => {
  const {user} = await renderShop();

  await typeQuantity(user, '100000');

  expect(
    await screen.findByText('Enter a quantity from 1 to 99,999'),
  ).toBeOnTheScreen();
});

test('the Offers filter hides products without a scheme', async () => {
  const {user} = await renderShop();

  await user.press(await screen.findByRole('radio', {name: 'Offers'}));

  expect(screen.getByText(OIL)).toBeOnTheScreen();
  expect(screen.queryByText('Assam Tea')).toBeNull();
});

test('a stepper tap renders no other row', async () => {
  const {user} = await renderShop();
  await typeQuantity(user, '5');
  CartProductRow.mockClear();

  await pressButton(user, `One more ${OIL}`);

  expect(CartProductRow.mock.calls.map(([{product}]) => product.name)).toEqual([
    OIL,
  ]);
});
