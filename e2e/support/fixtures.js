import {test as baseTest, expect} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/test-logins';
import {getDemoActor} from './api';
import {Phone} from './phone';

// The browser logs each refused request and closed socket; the app handles those.
// victory-native's primitives always pass accessibilityHint to SVG elements, and React DOM
// reports that prop as unknown.
const IGNORED_ERROR_PATTERN =
  /Failed to load resource|WebSocket connection|accessibilityHint accessibilityhint/;

export const test = baseTest.extend({
  /** Opens the app on a new phone, signed in as `actor` if given. A console error fails the test. */
  openPhone: async ({browser}, provide) => {
    const errors = [];
    const contexts = [];
    await provide(async actor => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !IGNORED_ERROR_PATTERN.test(message.text())
        ) {
          errors.push(message.text());
        }
      });
      await page.goto('/preview/app');
      const phone = new Phone(page);
      if (actor) {
        await phone.signIn(actor);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },

  /** Opens the app as the demo user that `loginName` selects from TEST_LOGINS. */
  openDemoPhone: ({openPhone}, provide) =>
    provide(async loginName =>
      openPhone(await getDemoActor(TEST_LOGINS[loginName])),
    ),
});

export {expect};
