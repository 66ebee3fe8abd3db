import {expect} from '@playwright/test';
import {expectAccessibleControls} from './accessibility';
import {holdRequests, isScreenRead, isWrite} from './requests';

const LAYOUT_DELAY_MS = 200;
const LARGE_FONT_SCALE = 1.3;
const NARROW_VIEWPORT = {width: 320, height: 640};

const setLanguage = ({page}, language) =>
  page.evaluate(code => window.i18next.changeLanguage(code), language);

const setFontScale = ({page}, fontScale) =>
  page.evaluate(scale => window.setFontScale(scale), fontScale);

const getSkeletons = ({page}) =>
  page.getByRole('progressbar', {name: 'Loading'});

const waitForContent = async phone => {
  await expect(getSkeletons(phone)).toHaveCount(0);
  await phone.waitForResponses();
};

// A toast would otherwise cover the header of the next pictures.
const hideToast = ({page}) => page.evaluate(() => window.hideToast());

const savePicture = async (phone, name, variant) => {
  await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
  await phone.page.screenshot({path: `screenshots/${name}.${variant}.png`});
};

/** Saves the current state in the light theme only, and checks its controls. */
export const photographState = async (phone, name) => {
  await savePicture(phone, name, 'light');
  await expectAccessibleControls(phone, name);
};

/** Saves the loaded screen in both themes, in Hindi, with 130% text and at 320 dp. */
export const photographScreen = async (phone, name) => {
  const {page} = phone;
  await waitForContent(phone);
  await photographState(phone, name);

  await page.emulateMedia({colorScheme: 'dark'});
  await savePicture(phone, name, 'dark');
  await page.emulateMedia({colorScheme: 'light'});

  await setLanguage(phone, 'hi');
  await waitForContent(phone);
  await savePicture(phone, name, 'hindi');
  await setLanguage(phone, 'en');
  await waitForContent(phone);

  await setFontScale(phone, LARGE_FONT_SCALE);
  await savePicture(phone, name, 'large-text');
  await setFontScale(phone, 1);

  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await savePicture(phone, name, 'narrow');
  await expectAccessibleControls(phone, `${name} at 320 dp`);
  await page.setViewportSize(viewport);
  // react-native-web calls a row's previous onLayout from a timer, and FlashList throws if the
  // list has become shorter by then (Shopify/flash-list#2291).
  await page.waitForTimeout(LAYOUT_DELAY_MS);
};

/** Saves the current screen without a connection, then reconnects. */
export const photographOffline = async (phone, name) => {
  await phone.setConnected(false);
  await photographState(phone, `${name}-offline`);
  await phone.setConnected(true);
};

/**
 * Calls `openScreen` and saves the screen while it loads, after its request failed, loaded (in
 * each variant) and offline. The screen's data must not be cached yet.
 */
export const photographDataScreen = async (phone, name, openScreen) => {
  await phone.waitForResponses();
  const reads = await holdRequests(phone, isScreenRead);
  await openScreen();
  await expect(getSkeletons(phone).first()).toBeVisible();
  await photographState(phone, `${name}-loading`);

  await reads.fail();
  await phone.expectText('Try again');
  await photographState(phone, `${name}-error`);

  await reads.release();
  // Unlike "Try again", a reconnection reloads every resource of the screen.
  await phone.setConnected(false);
  await phone.setConnected(true);
  await phone.expectNoText('Try again');
  await photographScreen(phone, name);
  await photographOffline(phone, name);
};

/**
 * Calls `submit` and saves the spinner, then the failure. The server receives nothing, so the
 * spec can submit again for the done state.
 */
export const photographSubmission = async (phone, name, submit) => {
  const busyControls = phone.page.locator('[aria-busy=true]');
  const writes = await holdRequests(phone, isWrite);
  await submit();
  await expect(busyControls).not.toHaveCount(0);
  await photographState(phone, `${name}-submitting`);

  await writes.fail();
  await expect(busyControls).toHaveCount(0);
  await photographState(phone, `${name}-failed`);
  await writes.release();
  await hideToast(phone);
};

/** Calls `submit` on a form with invalid input, and saves its messages. */
export const photographInvalidForm = async (phone, name, submit) => {
  await submit();
  await expect(phone.page.getByRole('alert').first()).toBeVisible();
  await photographState(phone, `${name}-invalid`);
};

/** Saves a list after a search without matches, then clears the search. */
export const photographNoResults = async (phone, name) => {
  await phone.page.getByRole('searchbox').last().fill('Zanzibar');
  await phone.expectText('Clear search');
  await photographState(phone, `${name}-no-results`);
  await phone.press('Clear search');
  await phone.expectNoText('Clear search');
};

/** Waits for the title of an empty state, and saves the screen with it. */
export const photographEmptyState = async (phone, name, title) => {
  await phone.expectText(title);
  await photographState(phone, `${name}-empty`);
};

/** Waits for the toast that confirms an action, and saves the screen with it. */
export const photographToast = async (phone, name, toastText) => {
  await phone.expectText(toastText);
  await waitForContent(phone);
  await photographState(phone, `${name}-done`);
  await hideToast(phone);
};
