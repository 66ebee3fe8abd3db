import {fireEvent, screen} from '@testing-library/react-native';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {pressButton} from '../../../../test/press-button';
import {buildProduct, buildScheme} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import {ROOT_AREA, buildArea} from '../../../../test/setup-records';
import SchemesScreen from './SchemesScreen';

const openScheme = async ({areas = [ROOT_AREA], routes} = {}) => {
  const scheme = buildScheme({
    name: '',
    products: [buildProduct()],
    areas,
  });
  const context = await renderScreen(SchemesScreen, {
    role: 'admin',
    routes: {
      'GET /schemes': buildPage([scheme]),
      'GET /areas': buildPage([ROOT_AREA, buildArea()]),
      ...routes,
    },
  });
  await context.user.press(await screen.findByText('10% off'));
  return context;
};

test('the example follows the typed discount', async () => {
  const {user} = await openScheme();

  await user.paste(screen.getByLabelText('Discount'), '20');

  expect(
    screen.getByText('Order 5 × Sunflower Oil 1 L, pay ₹480 instead of ₹600'),
  ).toBeOnTheScreen();
});

test('an end date before the start date is refused at its field', async () => {
  const {user} = await openScheme();
  await pressButton(user, /^End date/);
  fireEvent.changeText(screen.getByTestId('date-picker-input'), '2019-12-31');

  await pressButton(user, 'Save');

  expect(
    screen.getByText('The end date must not be before the start date'),
  ).toBeOnTheScreen();
});

test('a percentage above 100 is refused at its field', async () => {
  const {user} = await openScheme();
  await user.paste(screen.getByLabelText('Discount'), '101');

  await pressButton(user, 'Save');

  expect(
    screen.getByText('Enter a percentage above 0 and up to 100'),
  ).toBeOnTheScreen();
});

test('ticking an area replaces "All areas"', async () => {
  const {user, server} = await openScheme();
  await pressButton(user, 'Areas');
  await user.press(await screen.findByText('North'));
  await pressButton(user, 'Done');

  await pressButton(user, 'Save');

  expect(
    server.listRequests('PATCH /schemes/scheme-1')[0].body.areaIds,
  ).toEqual(['area-1']);
});

describe('an area that was deleted while the form was open', () => {
  const areas = [buildArea({id: 'area-2', name: 'South'})];

  test('is refused at its field', async () => {
    const refusal = buildRefusal(404, 'not_found', {
      fields: {areaIds: 'This is no longer available'},
      fieldErrors: {areaIds: {code: 'not_found'}},
    });
    const {user} = await openScheme({
      areas,
      routes: {'PATCH /schemes/scheme-1': () => Promise.reject(refusal)},
    });

    await pressButton(user, 'Save');

    expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
  });

  test('can be unticked', async () => {
    const {user, server} = await openScheme({areas});
    await pressButton(user, 'Areas: South');

    await user.press(screen.getByRole('tab', {name: '1 chosen'}));
    await user.press(await screen.findByRole('checkbox', {name: /South/}));
    await pressButton(user, 'Done');
    await pressButton(user, 'Save');

    expect(
      server.listRequests('PATCH /schemes/scheme-1')[0].body.areaIds,
    ).toEqual([]);
  });
});
