import {screen} from '@testing-library/react-native';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {renderScreen} from '../../../../test/render-screen';
import {buildInsight, buildReport} from '../../../../test/report-records';
import InsightsScreen from './InsightsScreen';

const PRODUCT_ROUTE = 'GET /reports/sales-by-product';

const renderInsights = (insights, routes) =>
  renderScreen(InsightsScreen, {
    role: 'admin',
    routes: {'GET /insights': buildPage(insights), ...routes},
  });

test('a period with too few orders says so', async () => {
  const params = {orderCount: 5, minOrderCount: 20};
  const {user} = await renderInsights([], {
    'POST /insights': () =>
      Promise.reject(buildRefusal(422, 'not_enough_data', {params})),
  });

  await user.press(screen.getByRole('button', {name: 'Generate'}));

  expect(await screen.findByText('Not enough data yet')).toBeOnTheScreen();
});

test('a finding opens its report for the same dates', async () => {
  const {user, server} = await renderInsights([buildInsight()], {
    [PRODUCT_ROUTE]: buildReport(),
  });

  await user.press(screen.getByText('Sales by product'));

  expect(server.listRequests(PRODUCT_ROUTE).at(-1).params).toMatchObject({
    from: '2026-12-12',
    to: '2027-01-10',
  });
});

test('a saved result can be shown again', async () => {
  const items = [
    {...buildInsight().items[0], title: 'Sales rose', metric: '+12%'},
  ];
  const {user} = await renderInsights([
    buildInsight(),
    buildInsight({id: 'insight-0', items}),
  ]);

  await user.press(screen.getByText(/· Sales rose$/));

  expect(screen.getByText('+12%')).toBeOnTheScreen();
});
