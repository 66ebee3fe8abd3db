import {act, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import {buildPage} from '../../../../test/fake-server';
import {
  buildSalesRetailer,
  buildSalesRoutes,
} from '../../../../test/field-records';
import {renderScreen} from '../../../../test/render-screen';
import SalesRetailersScreen from './SalesRetailersScreen';

afterEach(() => act(() => i18next.changeLanguage('en')));

const renderRetailers = salesDay =>
  renderScreen(SalesRetailersScreen, {
    role: 'sales',
    routes: buildSalesRoutes(salesDay),
  });

describe('with more shops than the phone saves', () => {
  const searchRetailers = async text => {
    const unsavedRetailer = buildSalesRetailer({
      id: 'retailer-2',
      name: 'Zenith Mart',
    });
    const context = await renderScreen(SalesRetailersScreen, {
      role: 'sales',
      routes: {
        ...buildSalesRoutes({hasMoreRetailers: true}),
        'GET /sales-day/retailers': ({params}) =>
          buildPage(
            params.search === 'zenith'
              ? [unsavedRetailer]
              : [buildSalesRetailer()],
          ),
      },
    });
    await context.user.paste(screen.getByRole('searchbox'), text);
    return context;
  };

  test('the search asks the server', async () => {
    await searchRetailers('zenith');

    expect(await screen.findByText('Zenith Mart')).toBeOnTheScreen();
  });

  test('the search text is kept when the connection is lost', async () => {
    const {services} = await searchRetailers('zenith');
    await screen.findByText('Zenith Mart');

    await act(async () => services.network.setConnected(false));

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('zenith');
  });
});

test('the retailer search matches the phone', async () => {
  const retailers = [
    buildSalesRetailer(),
    buildSalesRetailer({
      id: 'retailer-2',
      name: 'City Stores',
      phone: '9845000001',
    }),
  ];
  const {user} = await renderRetailers({retailers});

  await user.paste(
    await screen.findByLabelText('Search shop, owner or phone'),
    '98450',
  );

  expect(screen.getByText(/Stores$/)).toHaveTextContent('City Stores');
});

test('a retailer row follows a change of language', async () => {
  await renderRetailers();

  await act(() => i18next.changeLanguage('hi'));

  expect(screen.getByText('किराना · Market Road')).toBeOnTheScreen();
});
