import {expect} from '@playwright/test';
import {APP_URL} from './addresses';

/** Waits for Metro's first bundle, so that no flow's timeout pays for it. */
export default async function buildPreview() {
  await expect(() => fetch(`${APP_URL}/preview/app`)).toPass({
    timeout: 120_000,
  });
  const response = await fetch(
    `${APP_URL}/dev/index.bundle?platform=web&dev=true`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `Metro answered ${response.status}: ${body.slice(0, 2000)}`,
    );
  }
}
