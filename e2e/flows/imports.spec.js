import {chooseCsvFile} from '../support/files';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';

test('an admin maps a column, previews and imports products', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const phone = await openPhone(network.admin);
  await phone.openTab('Catalog');
  await phone.press('Import from a spreadsheet');
  await chooseCsvFile(phone, [
    'Price list for January',
    'Item;Our cost',
    'Assam Tea 250 g;98,50',
    'Basmati Rice 25 kg;₹ 2.450,00',
    'Iodised Salt 1 kg;0',
  ]);
  await phone.press('Price');
  await phone.press(/^Our cost/, 'radio');
  await phone.press('Preview');
  await phone.press('Refused 1', 'tab');
  await phone.expectText(
    'Row 5 · Our cost “0”',
    'Price must be greater than 0',
  );

  await phone.press('Import 2 rows');

  await phone.expectText('Import complete');
  await phone.press('Done');
  await phone.expectText('SKU-00002 · Sunfield Foods', '₹2,450.00');
});

test('an admin imports retailers, and a repeated phone is left out', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const phone = await openPhone(network.admin);
  await phone.openTab('Network');
  await phone.openTab('Retailers');
  await phone.press('Import retailers');
  await chooseCsvFile(phone, [
    'Shop,Mobile',
    'City Mart,9000000001',
    'Corner Stores,90000 00001',
  ]);
  await phone.press('Preview');

  await phone.press('Import 1 row');

  await phone.press('Done');
  await phone.openTab('Retailers');
  await phone.expectText('City Mart');
  await phone.expectNoText('Corner Stores');
});

test('a distributor imports prices after choosing the decimal separator', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.addProduct({sku: '007'});
  const phone = await openPhone(network.distributor);
  await phone.openTab('Menu');
  await phone.press(/^Prices/);
  await phone.press('Import prices');
  await chooseCsvFile(phone, ['SKU;Rate', '007;1.250']);
  await phone.press('Preview');
  await phone.press('Comma: 1.250,50', 'radio');

  await phone.press('Import 1 row');

  await phone.press('Done');
  await phone.expectText('007 · Sunfield', '₹1,250.00');
});
