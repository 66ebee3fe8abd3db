import {addMember} from '../support/api';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

// The corners of a square, in an order whose path crosses itself.
const SHOPS = [
  {name: 'South West', lat: 0, lng: 10},
  {name: 'No Pin', lat: null, lng: null},
  {name: 'North East', lat: 0.01, lng: 10.01},
  {name: 'South East', lat: 0, lng: 10.01},
  {name: 'North West', lat: 0.01, lng: 10},
];

test('an admin optimizes a route, undoes it, and saves it optimized', async ({
  openPhone,
}) => {
  const {admin, addShop} = await createNetwork();
  const sales = await addMember(admin, 'sales');
  const shops = await Promise.all(SHOPS.map(addShop));
  const route = await admin.post('/routes', {
    name: 'Square',
    salesUserId: sales.userId,
    weekdays: [1],
    retailerIds: shops.map(({id}) => id),
  });
  const phone = await openPhone(admin);
  await phone.openTab('Menu');
  await phone.press('Areas & Routes');
  await phone.openTab('Routes');
  await phone.press(/^Square/);

  await phone.press('Optimize order');
  await phone.expectText('5.4 km before, 4.4 km now');
  await phone.press('Undo');
  await phone.press('Optimize order');
  await phone.expectText('5.4 km before, 4.4 km now');
  await phone.press('Save');

  await phone.expectText('Route saved');
  const {stops} = await admin.get(`/routes/${route.id}`);
  // The square can be followed in either direction.
  expect([0, 2, 4].map(index => stops[index].name)).toEqual([
    'South West',
    'North East',
    'No Pin',
  ]);
});
