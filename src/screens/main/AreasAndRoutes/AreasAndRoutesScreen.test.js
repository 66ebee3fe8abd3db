import {screen} from '@testing-library/react-native';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {pressButton} from '../../../../test/press-button';
import {renderScreen} from '../../../../test/render-screen';
import {
  ROOT_AREA,
  buildArea,
  buildSalesRoute,
} from '../../../../test/setup-records';
import AreasAndRoutesScreen from './AreasAndRoutesScreen';
import {RouteList} from './RouteList';

describe('areas', () => {
  const renderAreas = (areas, routes) =>
    renderScreen(AreasAndRoutesScreen, {
      role: 'admin',
      routes: {'GET /areas': buildPage([ROOT_AREA, ...areas]), ...routes},
    });

  test('a company with only the root area is prompted for its first', async () => {
    await renderAreas([]);

    expect(await screen.findByText('Add your first area')).toBeOnTheScreen();
  });

  test('an area added from a row is inside that area', async () => {
    const {user, server} = await renderAreas([buildArea()]);
    await pressButton(user, 'Add an area inside North');
    await user.paste(screen.getByLabelText('Area name'), 'Bazaar');

    await pressButton(user, 'Save');

    expect(server.listRequests('POST /areas')[0].body).toEqual({
      name: 'Bazaar',
      parentId: 'area-1',
    });
  });

  test('a refused deletion keeps the form open', async () => {
    const {user} = await renderAreas([buildArea()], {
      'DELETE /areas/area-1': () =>
        Promise.reject(buildRefusal(422, 'record_in_use')),
    });
    await user.press(await screen.findByText('North'));

    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete');

    expect(
      screen.getByText('This is in use and cannot be deleted'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Edit area')).toBeOnTheScreen();
  });
});

describe('routes', () => {
  const openRoute = async options => {
    const context = await renderScreen(RouteList, {
      role: 'admin',
      routes: {'GET /routes': buildPage([buildSalesRoute()])},
      ...options,
    });
    await context.user.press(await screen.findByText('Mon, Thu'));
    return context;
  };
  const saveStops = async ({user, server}) => {
    await pressButton(user, 'Save');
    return server.listRequests('PATCH /routes/route-1')[0].body.retailerIds;
  };

  test('a stop moves down by one', async () => {
    const context = await openRoute();

    await pressButton(context.user, 'Move City Mart down');

    expect(await saveStops(context)).toEqual([
      'retailer-2',
      'retailer-1',
      'retailer-3',
    ]);
  });

  test('a stop moves to a typed number', async () => {
    const context = await openRoute();
    await context.user.press(screen.getByText('Lotus Bakery'));
    await context.user.paste(screen.getByLabelText('Stop number'), '1');

    await pressButton(context.user, 'Move');

    expect(await saveStops(context)).toEqual([
      'retailer-3',
      'retailer-1',
      'retailer-2',
    ]);
  });

  test('a stop is removed', async () => {
    const context = await openRoute();
    await context.user.press(screen.getByText('Lotus Bakery'));

    await pressButton(context.user, 'Remove from route');

    expect(await saveStops(context)).toEqual(['retailer-1', 'retailer-2']);
  });

  test('a route without days is refused at that field', async () => {
    const {user} = await openRoute();
    await user.press(screen.getByRole('checkbox', {name: 'Mon'}));
    await user.press(screen.getByRole('checkbox', {name: 'Thu'}));

    await pressButton(user, 'Save');

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  test('the stops are listed without a map', async () => {
    await openRoute({
      prepare: ({services}) => services.MapView.setAvailable(false),
    });

    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.getByText('Corner Stores')).toBeOnTheScreen();
  });
});
