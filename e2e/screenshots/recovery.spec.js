// Without the `openPhone` fixture, which fails a test that logs the rendering error.
import {test} from '@playwright/test';
import {API_URL} from '../support/addresses';
import {createAdmin} from '../support/api';
import {Phone} from '../support/phone';
import {photographScreen} from '../support/photograph';

test('recovery from a rendering error', async ({page}) => {
  const phone = new Phone(page);
  await page.goto('/preview/app');
  await phone.signIn(await createAdmin());
  await page.route(`${API_URL}/products*`, route =>
    route.fulfill({json: {items: [{id: 'malformed'}], nextCursor: null}}),
  );
  await phone.openTab('Catalog');
  await phone.expectText('Something went wrong');
  await photographScreen(phone, 'recovery');
  await phone.press('Start again');
  await phone.expectText('Dashboard');
});
