import {addMember, createAdmin} from '../support/api';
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

test('areas and routes', async ({openDemoPhone}) => {
  const phone = await openDemoPhone('Company admin');
  await photographDataScreen(phone, 'areas', () =>
    phone.openMenuEntry('Areas & Routes'),
  );
  await photographNoResults(phone, 'areas');
  await phone.press(/^Market Road/);
  await photographScreen(phone, 'area-form');
  await phone.press('Delete');
  await photographState(phone, 'area-deletion');
  await phone.press('Cancel');
  await phone.press('Back');

  await photographDataScreen(phone, 'routes', () => phone.openTab('Routes'));
  await photographNoResults(phone, 'routes');
  await phone.press(/^Market Road.*shops/);
  await photographScreen(phone, 'route-form');
  await phone.press('Optimize order');
  await phone.expectText(/km/);
  await phone.page.getByTestId('map').evaluate(map => map.scrollIntoView());
  await photographScreen(phone, 'route-stops');
  await phone.press('Lakshmi Stores');
  await photographScreen(phone, 'route-stop-sheet');
});

test('the first area and route', async ({openPhone}) => {
  const {admin} = await createNetwork();
  const phone = await openPhone(admin);
  const saveForm = () => phone.press('Save');
  await phone.openMenuEntry('Areas & Routes');
  await photographEmptyState(phone, 'areas', 'Add your first area');
  await phone.press('Add area');
  await photographInvalidForm(phone, 'area-form', saveForm);
  await phone.fill({'Area name': 'North Zone'});
  await photographSubmission(phone, 'area-form', saveForm);
  await saveForm();
  await photographToast(phone, 'area-form', 'Area saved');

  await phone.openTab('Routes');
  await photographEmptyState(phone, 'routes', 'Add your first route');
  await phone.press('Add route');
  await photographInvalidForm(phone, 'route-form', saveForm);
  await phone.press('Sales executive');
  await photographEmptyState(
    phone,
    'route-executives',
    'Nothing to choose yet',
  );
  await phone.press('Close');
  await addMember(admin, 'sales');
  await phone.fill({'Route name': 'Market Road'});
  await phone.press('Sales executive');
  await phone.press(/^Test sales/, 'radio');
  await phone.press('Thu', 'checkbox');
  await photographSubmission(phone, 'route-form', saveForm);
  await saveForm();
  await photographToast(phone, 'route-form', 'Route saved');
});

test('nested areas', async ({openPhone}) => {
  const admin = await createAdmin();
  let parent;
  for (const name of [
    'North Zone',
    'Bengaluru',
    'Malleshwaram',
    'Market Road',
  ]) {
    parent = await admin.post('/areas', {name, parentId: parent?.id});
  }
  const phone = await openPhone(admin);
  await phone.openMenuEntry('Areas & Routes');
  await photographScreen(phone, 'areas-nested');
});
