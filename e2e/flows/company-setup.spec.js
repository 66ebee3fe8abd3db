import {createAccount} from '../support/accounts';
import {addMember, createAdmin, generateEmail} from '../support/api';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const OIL = 'Sunflower Oil 1 L';

const chooseMany = async (phone, buttonName, names) => {
  await phone.press(buttonName);
  for (const name of names) {
    await phone.press(new RegExp(`^${name}`), 'checkbox');
  }
  await phone.press('Done');
};

const openMenuEntry = async (phone, name) => {
  await phone.openTab('Menu');
  await phone.press(name);
};

const inviteUser = async (phone, identifier) => {
  await phone.press('Invite a user');
  await phone.fill({'Email or phone': identifier});
  await phone.press('Send invite');
  await phone.expectText(identifier);
};

const acceptInvite = async (phone, identifier, name) => {
  await createAccount(phone, identifier, name);
  await phone.press(/^Accept/);
};

// It creates everything through the screens, so it also runs against `npm run dev:empty`.
test('a new customer gets from no account to an accepted order', async ({
  openPhone,
}) => {
  const distributorEmail = generateEmail();
  const retailerEmail = generateEmail();
  const adminPhone = await openPhone();

  await test.step('create an account and a company', async () => {
    await createAccount(adminPhone, generateEmail(), 'Head Office');
    await adminPhone.press('Set up a company');
    await adminPhone.fill({'Company name': 'Sunfield Foods'});
    await adminPhone.press('Create company');
    await adminPhone.expectText('Get your first order', '0 of 4');
  });

  await test.step('add a product', async () => {
    await adminPhone.press(/^Add a product/);
    await adminPhone.fill({
      Name: OIL,
      SKU: 'P-01',
      Brand: 'Sunfield',
      'Price per unit': '120',
    });
    await adminPhone.press('Save');
    await adminPhone.expectText('1 of 4');
  });

  await test.step('add a scheme', async () => {
    await openMenuEntry(adminPhone, 'Schemes');
    await adminPhone.expectText('No scheme is running');
    await adminPhone.press('Add scheme');
    await adminPhone.fill({Discount: '10'});
    await chooseMany(adminPhone, 'Products', [OIL]);
    await adminPhone.press('Save');
    await adminPhone.expectText('10% off');
    await adminPhone.press('Back');
  });

  await test.step('add and invite a distributor', async () => {
    await adminPhone.openTab('Dashboard');
    await adminPhone.press(/^Add a distributor/);
    await adminPhone.fill({'Business name': 'Metro Traders'});
    await adminPhone.press('Save');
    await inviteUser(adminPhone, distributorEmail);
    await adminPhone.press('Back');
  });

  await test.step('add and invite a shop', async () => {
    await adminPhone.press(/^Add a retailer/);
    await adminPhone.fill({
      'Shop name': 'Lakshmi Stores',
      "Owner's name": 'Shop Owner',
      Phone: '08055500100',
    });
    await adminPhone.expectText('Metro Traders');
    await adminPhone.press('Save');
    await inviteUser(adminPhone, retailerEmail);
    await adminPhone.press('Back');
    await adminPhone.expectText('Order value');
    await adminPhone.expectNoText('Get your first order');
  });

  const retailerPhone = await openPhone();
  await test.step('the shop joins and orders', async () => {
    await acceptInvite(retailerPhone, retailerEmail, 'Shop Owner');
    await retailerPhone.orderProduct(OIL, 5);
    await retailerPhone.expectText('Order placed');
  });

  await test.step('the distributor joins and accepts the order', async () => {
    const distributorPhone = await openPhone();
    await acceptInvite(distributorPhone, distributorEmail, 'Order Desk');
    await distributorPhone.press('Accept SF-000001');
    await distributorPhone.expectText('No new orders');
  });

  await retailerPhone.press('Done');
  await retailerPhone.expectText('₹540.00', 'Accepted');
});

test('an admin builds and reorders a route', async ({openPhone}) => {
  const {admin, addShop} = await createNetwork();
  await addMember(admin, 'sales');
  await addShop({name: 'City Mart', lat: 12.98});
  const phone = await openPhone(admin);
  await openMenuEntry(phone, 'Areas & Routes');
  await phone.openTab('Routes');

  await phone.press('Add route');
  await phone.fill({'Route name': 'Market Road'});
  await phone.press('Sales executive');
  await phone.press(/^Test sales/, 'radio');
  await phone.press('Thu', 'checkbox');
  await chooseMany(phone, 'Add shops', ['City Mart', 'Lakshmi Stores']);
  await phone.press('Move Lakshmi Stores up');
  await phone.press('Save');

  await phone.expectText('2 shops');
  const [{weekdays, stops}] = await admin.listItems('/routes');
  expect(weekdays).toEqual([4]);
  expect(stops.map(({name}) => name)).toEqual(['Lakshmi Stores', 'City Mart']);
});

test('an area cycle is refused at its field, and the typed name is kept', async ({
  openPhone,
}) => {
  const admin = await createAdmin();
  const north = await admin.post('/areas', {name: 'North'});
  await admin.post('/areas', {name: 'Bazaar', parentId: north.id});
  const phone = await openPhone(admin);
  await openMenuEntry(phone, 'Areas & Routes');
  await phone.press('North');

  await phone.fill({'Area name': 'North Zone'});
  await phone.press(/^Inside/);
  await phone.press(/^Bazaar/, 'radio');
  await phone.press('Save');

  await phone.expectText('An area cannot be placed inside itself');
  await expect(phone.getControl('textbox', 'Area name')).toHaveValue(
    'North Zone',
  );
});

test('an invalid field below the screen is scrolled into view', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.addScheme(await network.addProduct());
  const phone = await openPhone(network.admin);
  await phone.page.setViewportSize({width: 320, height: 560});
  await openMenuEntry(phone, 'Schemes');
  await phone.press(/10% off/);
  await phone.press(/^End date/);
  await phone.getControl('textbox', 'End date').fill('2019-12-31');
  await phone.fill({Discount: '15'});

  await phone.press('Save');

  await expect(
    phone.getText('The end date must not be before the start date'),
  ).toBeInViewport();
});

test('a second company joins a distributor with its link code', async ({
  openPhone,
}) => {
  const {distributor} = await createNetwork();
  const distributorPhone = await openPhone(distributor);
  await openMenuEntry(distributorPhone, 'Companies');
  await distributorPhone.press('Link another company');
  await distributorPhone.press('Yes, create a link code');
  const code = await distributorPhone
    .getText(/^\w{4}-\w{4}-\w{4}$/)
    .innerText();

  const adminPhone = await openPhone(await createAdmin('Brightline Home Care'));
  await adminPhone.openTab('Network');
  await adminPhone.press('Join with a link code');
  await adminPhone.fill({'Link code': code});
  await adminPhone.press('Add to my network');

  await adminPhone.expectText('Metro Traders', 'Active');
});
