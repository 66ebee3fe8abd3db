import {createAdmin} from '../support/api';
import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {
  photographDataScreen,
  photographEmptyState,
  photographInvalidForm,
  photographNoResults,
  photographScreen,
  photographState,
  photographSubmission,
  photographToast,
} from '../support/photograph';

test('catalog', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'catalog', () => phone.openTab('Catalog'));
  await photographNoResults(phone, 'catalog');
  await phone.press(/^Assam Tea 250 g/);
  await photographScreen(phone, 'product-form');
  await phone.fill({'Price per unit': '99'});
  await phone.setConnected(false);
  await phone.press('Save');
  await phone.expectText(/No connection/);
  await photographState(phone, 'product-form-offline');
  await phone.press('Back');
  await photographState(phone, 'product-form-discard');
});

test('the first product', async ({openPhone}) => {
  const phone = await openPhone(await createAdmin());
  const saveForm = () => phone.press('Save');
  await phone.openTab('Catalog');
  await phone.expectText('Add your first product');
  await photographScreen(phone, 'catalog-empty');
  await phone.press('Add product');
  await photographInvalidForm(phone, 'product-form', saveForm);
  await phone.fill({
    Name: 'Cold Pressed Groundnut Oil 500 ml',
    SKU: 'P-01',
    Brand: 'Sunfield',
    'Price per unit': '1200',
  });
  await phone.callFake('photos', 'setResult', 'denied');
  await phone.press('Take a product photo');
  await phone.getControl('link', 'Open settings').scrollIntoViewIfNeeded();
  await photographState(phone, 'product-form-permission-denied');
  await photographSubmission(phone, 'product-form', saveForm);
  await saveForm();
  await photographToast(phone, 'product-form', 'Product saved');
});

test('schemes', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'schemes', () =>
    phone.openMenuEntry('Schemes'),
  );
  await photographNoResults(phone, 'schemes');
  await phone.pressFirst(/\d+% off/);
  await photographScreen(phone, 'scheme-form');
  await phone.page
    .getByLabel('Type', {exact: true})
    .last()
    .selectOption('bxgy');
  await photographState(phone, 'scheme-form-free-units');
  await photographDataScreen(phone, 'scheme-products', () =>
    phone.press(/^Products/),
  );
  await phone.openTab(/chosen$/);
  await photographState(phone, 'scheme-products-chosen');
});

test('the first scheme', async ({openPhone}) => {
  const network = await createNetwork();
  const phone = await openPhone(network.admin);
  const saveForm = () => phone.press('Save');
  await phone.openMenuEntry('Schemes');
  await photographEmptyState(phone, 'schemes', 'No scheme is running');
  await phone.press('Add scheme');
  await photographInvalidForm(phone, 'scheme-form', saveForm);
  await phone.fill({Discount: '10'});
  await phone.press('Products');
  await photographEmptyState(phone, 'scheme-products', 'Nothing to choose yet');
  await phone.press('Done');
  await network.addProduct();
  await phone.press('Products');
  await phone.press(/^Sunflower Oil/, 'checkbox');
  await phone.press('Done');
  await photographSubmission(phone, 'scheme-form', saveForm);
  await saveForm();
  await photographToast(phone, 'scheme-form', 'Scheme saved');
});
