import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const countLoadedPhotos = ({page}) =>
  page.evaluate(
    () =>
      [...globalThis.document.images].filter(
        image => image.src.startsWith('blob:') && image.naturalWidth > 0,
      ).length,
  );

test("a product photo reaches the retailer's shop, and can be removed", async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.addProduct();
  const retailerPhone = await openPhone(network.retailer);
  const adminPhone = await openPhone(network.admin);
  await adminPhone.openTab('Catalog');

  await adminPhone.press(/^Sunflower Oil 1 L/);
  await adminPhone.press('Take a product photo');
  await expect(adminPhone.getControl('button', 'Retake')).toBeVisible();
  await adminPhone.press('Save');
  await expect.poll(() => countLoadedPhotos(retailerPhone)).toBe(1);
  await expect.poll(() => countLoadedPhotos(adminPhone)).toBe(1);

  await adminPhone.press(/^Sunflower Oil 1 L/);
  await adminPhone.press('Remove photo');
  await adminPhone.press('Save');
  await expect.poll(() => countLoadedPhotos(retailerPhone)).toBe(0);
});
