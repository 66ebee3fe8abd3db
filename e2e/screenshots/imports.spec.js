import {chooseCsvFile} from '../support/files';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {
  photographOffline,
  photographScreen,
  photographState,
} from '../support/photograph';
import {holdRequests, isWrite} from '../support/requests';

const LINES = [
  'Price list for January',
  'Product name,Brand,Packing,Our price,MRP',
  'Sunflower Oil 1 L,Sunfield,12,125,140',
  'Assam Tea 250 g,Tealeaf,24,98,110',
  'Whole Wheat Atta,,1 kg,72,80',
  'Whole Wheat Atta,,5 kg,286,320',
  'Basmati Rice 25 kg,Sunfield,1,"2,450","2,600"',
  'Iodised Salt 1 kg,Sunfield,25,0,0',
  'Assam Tea 250 g,Tealeaf,24,99,110',
];

test('product import', async ({openPhone}) => {
  const network = await createNetwork();
  await network.addProduct();
  const phone = await openPhone(network.admin);
  await phone.openTab('Catalog');
  await phone.press('Import products');
  await photographScreen(phone, 'import-file');
  await photographOffline(phone, 'import-file');
  await chooseCsvFile(phone, ['']);
  await phone.expectText('This file is empty');
  await photographState(phone, 'import-file-refused');

  await chooseCsvFile(phone, LINES);
  await phone.expectText('Headers in row 2');
  await photographScreen(phone, 'import-columns');
  await phone.press('Price: MRP');
  await photographState(phone, 'import-column-sheet');
  await phone.press(/^Our price/, 'radio');
  await phone.press('Preview');
  await phone.expectText('Filled in for you');
  await photographScreen(phone, 'import-preview');
  await phone.press(/^Updated/, 'tab');
  await photographState(phone, 'import-preview-updated');
  await phone.press(/^Refused/, 'tab');
  await photographScreen(phone, 'import-preview-refused');

  const writes = await holdRequests(phone, isWrite);
  await phone.press(/^Import \d+ rows/);
  await photographState(phone, 'import-progress');
  await writes.fail();
  await phone.expectText(/not available/);
  await photographState(phone, 'import-failed');
  await writes.release();
  await phone.press(/^Import \d+ rows/);
  await phone.expectText('Import complete');
  await photographScreen(phone, 'import-done');

  await phone.press('Done');
  await phone.press('Import products');
  await chooseCsvFile(phone, LINES.slice(1, 2));
  await phone.press('Preview');
  await phone.expectText('Nothing to import');
  await photographScreen(phone, 'import-preview-empty');
});

test('retailer import', async ({openPhone}) => {
  const network = await createNetwork();
  const phone = await openPhone(network.admin);
  await phone.openTab('Network');
  await phone.openTab('Retailers');
  await phone.press('Import retailers');
  await photographScreen(phone, 'import-retailers-file');
  await chooseCsvFile(
    phone,
    [
      'Shop,Owner,Mobile,Distributor',
      'City Mart,Shop Owner,9000000001,Metro Traders',
      'Sri Venkateshwara Provision and General Stores,,9000000002,',
      'Lakshmi Super Stores,Shop Owner,08055500100,Metro Traders',
      'Corner Stores,Shop Owner,123,Metro Traders',
      'Ganesh Kiosk,Shop Owner,9000000003,Metro Trading',
    ],
    'shops.csv',
  );
  await phone.expectText('Headers in row 1');
  await photographScreen(phone, 'import-retailers-columns');
  await phone.press('Preview');
  await phone.expectText('Filled in for you');
  await photographScreen(phone, 'import-retailers-preview');
  await phone.press(/^Updated/, 'tab');
  await photographState(phone, 'import-retailers-preview-updated');
  await phone.press(/^Refused/, 'tab');
  await photographState(phone, 'import-retailers-preview-refused');
  await phone.press('Import 3 rows');
  await phone.expectText('Import complete');
  await photographState(phone, 'import-retailers-done');
});

test('price import', async ({openPhone}) => {
  const network = await createNetwork();
  await network.addProduct({sku: 'OIL-1'});
  await network.addProduct({
    sku: 'RICE-25',
    name: 'Basmati Rice 25 kg',
    basePrice: '2400',
  });
  const phone = await openPhone(network.distributor);
  await phone.openMenuEntry('Prices');
  await phone.press('Import prices');
  await photographScreen(phone, 'import-prices-file');
  await chooseCsvFile(phone, [
    'SKU;Rate',
    'OIL-1;118',
    'RICE-25;2.450',
    'TEA-9;98',
  ]);
  await phone.expectText('Headers in row 1');
  await photographScreen(phone, 'import-prices-columns');
  await phone.press('Preview');
  await phone.expectText('How does this file write decimals?');
  await photographScreen(phone, 'import-prices-separator');
  await phone.press('Comma: 1.250,50', 'radio');
  await phone.expectText('Import 2 rows');
  await photographScreen(phone, 'import-prices-preview');
  await phone.press('Import 2 rows');
  await phone.expectText('Import complete');
  await photographState(phone, 'import-prices-done');
});
