import {TEST_LOGINS} from '../../dev/test-logins';
import {getDemoActor} from '../support/api';
import {test} from '../support/fixtures';
import {photographScreen} from '../support/photograph';

test('order inbox', async ({openPhone}) => {
  const phone = await openPhone(await getDemoActor(TEST_LOGINS.Distributor));
  await photographScreen(phone, 'order-inbox');
  await phone.press(/^Review/);
  await photographScreen(phone, 'order-detail-distributor');
  await phone.press('Reject');
  await photographScreen(phone, 'reject-sheet');
});
