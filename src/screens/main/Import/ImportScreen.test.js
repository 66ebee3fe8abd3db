import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fake-server';
import {renderScreen} from '../../../../test/render-screen';
import ImportScreen from './ImportScreen';

const ROUTE = 'POST /imports/products';

const buildResult = overrides => ({
  sheetNames: [],
  sheetName: null,
  headerRow: 1,
  columns: [
    {header: 'Item', example: 'Assam Tea'},
    {header: 'Cost', example: '98'},
  ],
  columnMapping: {name: 'Item', basePrice: 'Cost'},
  missingFields: [],
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  errorCount: 1,
  errors: [
    {
      row: 3,
      code: 'price_not_positive',
      params: {},
      column: 'Cost',
      value: '0',
    },
  ],
  rows: [
    {
      row: 2,
      action: 'create',
      name: 'Assam Tea',
      key: 'T-1',
      price: '98.00',
      currency: 'INR',
      changedFields: [],
    },
  ],
  defaults: [{field: 'brand', value: 'Sunfield Foods', rowCount: 1}],
  ...overrides,
});

const pressControl = async (user, name, role = 'button') =>
  user.press(await screen.findByRole(role, {name}));

const chooseFile = async (reply, content = 'Item,Cost') => {
  const context = await renderScreen(ImportScreen, {
    role: 'admin',
    params: {kind: 'products'},
    routes: {[ROUTE]: reply},
  });
  context.services.documentPicker.setNextFile({name: 'list.csv', content});
  await pressControl(context.user, 'Choose a file');
  return context;
};

test('the preview shows the default of a missing value', async () => {
  const {user} = await chooseFile(buildResult());

  await pressControl(user, 'Preview');

  expect(
    await screen.findByLabelText('Brand · 1 row Sunfield Foods'),
  ).toBeOnTheScreen();
});

test('a refused row names its row, column and value', async () => {
  const {user} = await chooseFile(buildResult());
  await pressControl(user, 'Preview');

  await pressControl(user, 'Refused 1', 'tab');

  expect(await screen.findByText('Row 3 · Cost “0”')).toBeOnTheScreen();
});

test('a required field without a column blocks the preview', async () => {
  const {user} = await chooseFile(
    buildResult({
      columnMapping: {name: 'Item', basePrice: null},
      missingFields: ['basePrice'],
    }),
  );

  await pressControl(user, 'Preview');

  expect(
    await screen.findByText('Choose a column for each required field'),
  ).toBeOnTheScreen();
});

const NO_CHANGES = {createdCount: 0, errorCount: 0, rows: [], errors: []};

test.each([
  [0, 'This file has no rows below its headers'],
  [2, '2 rows are already up to date'],
])(
  'a preview without changes and with %i unchanged rows says why',
  async (unchangedCount, expectedText) => {
    const {user} = await chooseFile(
      buildResult({...NO_CHANGES, unchangedCount}),
    );

    await pressControl(user, 'Preview');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a preview without changes leads to another file', async () => {
  const {user, services} = await chooseFile(buildResult(NO_CHANGES));
  await pressControl(user, 'Preview');
  services.documentPicker.setNextFile({name: 'next.csv', content: 'Item,Cost'});

  await pressControl(user, 'Choose another file');

  expect(await screen.findByText('next.csv')).toBeOnTheScreen();
});

test('choosing a sheet reads that sheet', async () => {
  const {user, server} = await chooseFile(
    buildResult({sheetNames: ['North', 'South'], sheetName: 'North'}),
  );

  await pressControl(user, 'South', 'radio');

  await screen.findByText('Which column holds what?');
  expect(server.listRequests(ROUTE)[1].body.get('sheetName')).toBe('South');
});

test('the template has the columns of the import', async () => {
  const {user, services} = await renderScreen(ImportScreen, {
    role: 'distributor',
    params: {kind: 'prices'},
  });

  await pressControl(user, /Share a template/);

  expect(services.sharing.state.shared[0].content).toBe(
    '\uFEFFSKU,Name,Price,In stock\r\n',
  );
});

test('a file over 10 MB is not sent', async () => {
  const {server} = await chooseFile(
    buildResult(),
    'x'.repeat(10 * 1024 * 1024 + 1),
  );

  await screen.findByText(/larger than 10 MB/);

  expect(server.listRequests(ROUTE)).toEqual([]);
});

test('a failed import keeps the preview', async () => {
  const {user, server} = await chooseFile(buildResult());
  await pressControl(user, 'Preview');
  server.routes[ROUTE] = () => {
    throw buildRefusal(500, 'internal_error');
  };

  await pressControl(user, 'Import 1 row');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByText('Assam Tea')).toBeOnTheScreen();
});
