import {expect} from '@playwright/test';

const SETTLE_DELAY_MS = 200;

const setLanguage = (page, language) =>
  page.evaluate(code => window.i18next.changeLanguage(code), language);

const savePicture = async (page, name, variant) => {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({path: `screenshots/${name}.${variant}.png`});
};

/** Saves the current state in the light theme only. */
export const photographState = ({page}, name) =>
  savePicture(page, name, 'light');

/** Saves the loaded screen in the light and dark themes, in Hindi and at 320 dp. */
export const photographScreen = async ({page}, name) => {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  await savePicture(page, name, 'light');

  await page.emulateMedia({colorScheme: 'dark'});
  await savePicture(page, name, 'dark');
  await page.emulateMedia({colorScheme: 'light'});

  await setLanguage(page, 'hi');
  await savePicture(page, name, 'hindi');
  await setLanguage(page, 'en');

  const viewport = page.viewportSize();
  await page.setViewportSize({width: 320, height: 640});
  await savePicture(page, name, 'narrow');
  await page.setViewportSize(viewport);
  // FlashList throws if a row's layout event arrives after the list has become shorter.
  await page.waitForTimeout(SETTLE_DELAY_MS);
};
