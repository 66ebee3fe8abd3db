import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fake-server';
import {buildScoutRoutes, buildSurvey} from '../../../../test/field-records';
import {pressButton} from '../../../../test/press-button';
import {renderScreen} from '../../../../test/render-screen';
import SurveysScreen from './SurveysScreen';

const renderSurveys = () =>
  renderScreen(SurveysScreen, {role: 'scout', routes: buildScoutRoutes()});

const openForm = async (user, shopName) => {
  await pressButton(user, 'New survey');
  await user.paste(await screen.findByLabelText('Shop name'), shopName);
};

const convertSurvey = async user => {
  await user.press(await screen.findByText('Green Basket'));
  await pressButton(user, 'Add as a retailer');
  await user.paste(screen.getByLabelText("Owner's name"), 'Shop Owner');
  await user.paste(screen.getByLabelText('Phone'), '9845011111');
  await pressButton(user, 'Add retailer');
};

test('unchecking the top brand clears it', async () => {
  const {user, server} = await renderSurveys();
  await openForm(user, 'Lotus Mart');
  await user.press(screen.getByRole('checkbox', {name: 'Sunfield'}));
  await user.press(
    screen.getByRole('radio', {name: 'Sunfield has the largest share'}),
  );

  await user.press(screen.getByRole('checkbox', {name: 'Sunfield'}));
  await pressButton(user, 'Save survey');

  expect(server.listRequests('POST /surveys')).toMatchObject([
    {body: {brandsPresent: [], topBrand: null}},
  ]);
});

test('the form warns of a similar shop nearby', async () => {
  const {user} = await renderSurveys();

  await openForm(user, 'Laxmi Stores');

  expect(
    screen.getByText('A similar shop, Lakshmi Stores, is listed 22 m away'),
  ).toBeOnTheScreen();
});

test('a survey without a location is refused at the field', async () => {
  const {user, services} = await renderSurveys();
  services.location.setSignal('timeout');
  await openForm(user, 'Lotus Mart');

  await pressButton(user, 'Save survey');

  expect(
    screen.getByText("A survey needs the shop's location"),
  ).toBeOnTheScreen();
});

test('an admin opens a survey and sees its scout', async () => {
  const {user} = await renderScreen(SurveysScreen, {
    role: 'admin',
    routes: buildScoutRoutes(),
  });

  await user.press(await screen.findByText('Green Basket'));

  expect(await screen.findByText('Test Scout')).toBeOnTheScreen();
});

test('a refused survey is edited and resent under its clientId', async () => {
  const {user, server} = await renderSurveys();
  server.routes['POST /surveys'] = () => {
    throw buildRefusal(422, 'invalid_value');
  };
  await openForm(user, 'Lotus Mart');
  await pressButton(user, 'Save survey');

  await user.press(await screen.findByText('Failed'));
  await pressButton(user, 'Edit and resend');
  await user.paste(screen.getByLabelText('Shop name'), 'Lotus Bazaar');
  await pressButton(user, 'Save and resend');

  const [first, second] = server.listRequests('POST /surveys');
  expect(second.body).toEqual({...first.body, shopName: 'Lotus Bazaar'});
});

test('a refused conversion is edited and resent for the same survey', async () => {
  const {user, server} = await renderSurveys();
  server.routes['POST /surveys/conversions'] = () => {
    throw buildRefusal(422, 'invalid_value');
  };
  await convertSurvey(user);

  await user.press(await screen.findByText('Failed'));
  await pressButton(user, 'Edit and resend');
  await user.paste(screen.getByLabelText('Phone'), '9845022222');
  await pressButton(user, 'Save and resend');

  const [first, second] = server.listRequests('POST /surveys/conversions');
  expect(second.body).toEqual({...first.body, phone: '9845022222'});
});

test('a sent survey stays listed when the list cannot be reloaded', async () => {
  const {user, server} = await renderSurveys();
  await openForm(user, 'Lotus Mart');
  Object.assign(server.routes, {
    'GET /surveys': () => Promise.reject(buildRefusal(500, 'internal_error')),
    'POST /surveys': buildSurvey({id: 'survey-2', shopName: 'Lotus Mart'}),
  });

  await pressButton(user, 'Save survey');

  expect(await screen.findByText('Lotus Mart')).toBeOnTheScreen();
});

test('a sent conversion stays shown when the list cannot be reloaded', async () => {
  const {user, server} = await renderSurveys();
  Object.assign(server.routes, {
    'GET /surveys': () => Promise.reject(buildRefusal(500, 'internal_error')),
    'POST /surveys/conversions': {id: 'retailer-1'},
  });

  await convertSurvey(user);

  expect(await screen.findByText('Retailer')).toBeOnTheScreen();
});
