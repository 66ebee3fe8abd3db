import {addMember} from '../support/api';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const openScoutOffline = async openPhone => {
  const network = await createNetwork();
  await network.addProduct();
  const phone = await openPhone(await addMember(network.admin, 'scout'));
  await phone.openTab('Menu');
  await phone.press(/^Sync status/);
  await phone.expectText('Brands, areas and 1 nearby shop');
  await phone.setConnected(false);
  await phone.restart();
  return {...network, phone};
};

const addRetailer = async phone => {
  await phone.fill({"Owner's name": 'Shop Owner', Phone: '98450 11111'});
  await phone.press('Add retailer');
  await phone.expectText('Retailer saved');
};

test('an offline survey and its conversion arrive once and in order', async ({
  openPhone,
}) => {
  const {admin, distributor, phone} = await openScoutOffline(openPhone);
  await phone.press('New survey');
  await phone.fill({'Shop name': 'Green Basket'});
  await phone.press('Sunfield', 'checkbox');
  await phone.press('Add another brand');
  await phone.fill({'Brand name': 'Goldrop'});
  await phone.press('Add');
  await phone.press('Goldrop has the largest share', 'radio');
  await phone.press(/^Add as a retailer/, 'switch');
  await phone.press('Continue');
  await addRetailer(phone);
  await phone.restart();
  await phone.expectText('Offline – 1 item waiting', 'Green Basket', 'Waiting');

  await phone.setConnected(true);

  await phone.openTab('Menu');
  await phone.press(/^Sync status/);
  await phone.expectText('Everything is sent');
  const retailers = await admin.listItems('/retailers?search=Green');
  expect(retailers).toMatchObject([
    {phone: '9845011111', lat: 12.9716, distributorIds: [distributor.orgId]},
  ]);
  expect(await admin.listItems('/surveys')).toMatchObject([
    {
      brandsPresent: ['Sunfield', 'Goldrop'],
      topBrand: 'Goldrop',
      convertedRetailerId: retailers[0].id,
    },
  ]);
});

test('a retailer added offline without a survey arrives after a duplicate warning', async ({
  openPhone,
}) => {
  const {admin, phone} = await openScoutOffline(openPhone);
  await phone.openTab('New retailer');
  await phone.fill({'Shop name': 'Laxmi Stores'});
  await phone.press('Use my location');
  await phone.expectText('A similar shop, Lakshmi Stores, is listed 0 m away');
  await addRetailer(phone);

  await phone.setConnected(true);

  await expect
    .poll(() => admin.listItems('/retailers?search=Laxmi'))
    .toMatchObject([{lat: 12.9716}]);
});
