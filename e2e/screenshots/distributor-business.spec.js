import {test} from '../support/fixtures';
import {createNetwork} from '../support/network';
import {
  photographDataScreen,
  photographEmptyState,
  photographInvalidForm,
  photographNoResults,
  photographScreen,
  photographSubmission,
  photographToast,
} from '../support/photograph';

test('retailers', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Distributor');
  await photographDataScreen(phone, 'retailers-distributor', () =>
    phone.openTab('Retailers'),
  );
  await phone.pressFirst(/ · /);
  await photographScreen(phone, 'retailer-detail-distributor');
  await phone.press('Back');
  await phone.press('Add retailer');
  await phone.expectText('Companies');
  await photographScreen(phone, 'retailer-form-distributor');
});

test('prices', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Distributor');
  await photographDataScreen(phone, 'prices', () =>
    phone.openMenuEntry('Prices'),
  );
  await photographNoResults(phone, 'prices');
  await phone.press(/^Assam Tea 1 kg/);
  await photographScreen(phone, 'price-sheet');
  await photographSubmission(phone, 'price-sheet', () => phone.press('Save'));
  await phone.fill({'Your price per unit': '0'});
  await photographInvalidForm(phone, 'price-sheet', () => phone.press('Save'));
});

test('the first price', async ({openPhone}) => {
  const network = await createNetwork();
  const phone = await openPhone(network.distributor);
  await phone.openMenuEntry('Prices');
  await photographEmptyState(phone, 'prices', /^Products appear here/);
  await network.addProduct();
  await phone.press(/^Sunflower Oil/);
  await phone.fill({'Your price per unit': '115'});
  await phone.press(/^In stock/, 'switch');
  await phone.press('Save');
  await photographToast(phone, 'price-sheet', /saved$/);
});

test('companies and link code', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Distributor');
  const createCode = () => phone.press('Yes, create a link code');
  await photographDataScreen(phone, 'companies', () =>
    phone.openMenuEntry('Companies'),
  );
  await phone.press(/^Metro Traders/);
  await photographScreen(phone, 'own-business-form');
  await phone.press('Back');
  await photographDataScreen(phone, 'link-code-users', () =>
    phone.press('Link another company'),
  );
  await photographSubmission(phone, 'link-code', createCode);
  await createCode();
  await phone.expectText('Give this code to the company');
  await photographScreen(phone, 'link-code');
});

test('staff and team activity', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Distributor');
  await photographDataScreen(phone, 'staff', () =>
    phone.openMenuEntry('Staff'),
  );
  await phone.press('Back');
  await phone.press('Team activity');
  await photographScreen(phone, 'team-distributor');
  await phone.press(/^Metro Van 2/);
  await photographScreen(phone, 'team-day-delivery');
});

test('reports', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Distributor');
  await phone.openTab('Reports');
  await photographScreen(phone, 'reports-distributor');
  await phone.press(/^Sales by product/);
  await photographScreen(phone, 'report-distributor');
  await phone.press('Back');
  await phone.press(/^Market coverage/);
  await photographScreen(phone, 'report-distributor-coverage');
});
