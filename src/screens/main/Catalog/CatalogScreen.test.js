import {screen} from '@testing-library/react-native';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {buildProduct} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import CatalogScreen from './CatalogScreen';

const openProductForm = async routes => {
  const context = await renderScreen(CatalogScreen, {
    role: 'admin',
    routes: {'GET /products': buildPage([buildProduct()]), ...routes},
  });
  await context.user.press(await screen.findByText('Sunflower Oil 1 L'));
  return context;
};

test('an empty catalog prompts for the first product', async () => {
  await renderScreen(CatalogScreen, {
    role: 'admin',
    routes: {'GET /products': buildPage([])},
  });

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
});

test('a rate limit asks the user to try again later', async () => {
  await renderScreen(CatalogScreen, {
    role: 'admin',
    routes: {
      'GET /products': () => Promise.reject(buildRefusal(429, 'rate_limited')),
    },
  });

  expect(
    await screen.findByText('Too many attempts. Try again in a few minutes'),
  ).toBeOnTheScreen();
});

test('a price of 0 is refused at its field and not sent', async () => {
  const {user, server} = await openProductForm();
  await user.paste(screen.getByLabelText('Price per unit'), '0');

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(
    await screen.findByText('Price must be greater than 0'),
  ).toBeOnTheScreen();
  expect(server.listRequests('PATCH /products/product-1')).toEqual([]);
});

test('a server error appears under its field', async () => {
  const details = {fields: {sku: ''}, fieldErrors: {sku: {code: 'sku_exists'}}};
  const {user} = await openProductForm({
    'PATCH /products/product-1': () =>
      Promise.reject(buildRefusal(422, 'sku_exists', details)),
  });

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText('SKU already exists')).toBeOnTheScreen();
});

test('a denied camera shows the settings link', async () => {
  const {user, services} = await openProductForm();
  services.photos.setResult('denied');

  await user.press(screen.getByRole('button', {name: 'Take a product photo'}));

  expect(
    await screen.findByRole('link', {name: 'Open settings'}),
  ).toBeOnTheScreen();
});

test('discarding the form deletes the photo that was taken', async () => {
  const {user, services} = await openProductForm();
  await user.press(screen.getByRole('button', {name: 'Take a product photo'}));
  await screen.findByRole('button', {name: 'Retake'});

  await user.press(screen.getByRole('button', {name: 'Back'}));
  await user.press(await screen.findByRole('button', {name: 'Discard'}));

  expect([...services.photos.state.paths]).toEqual([]);
});
