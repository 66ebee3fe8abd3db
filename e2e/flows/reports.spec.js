import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const getSharedFile = async phone => {
  await expect
    .poll(async () => (await phone.getFakeState('sharing')).shared)
    .toHaveLength(1);
  return (await phone.getFakeState('sharing')).shared[0];
};

const generateInsights = async (openPhone, orderCount) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  await Promise.all(
    Array.from({length: orderCount}, () => network.placeOrder(product)),
  );
  const phone = await openPhone(network.admin);
  await phone.openTab('Reports');
  await phone.press(/^Insights/);
  await phone.press('Generate');
  return phone;
};

test('acceptance check 10: insights for 5 orders say "Not enough data yet"', async ({
  openPhone,
}) => {
  const phone = await generateInsights(openPhone, 5);

  await phone.expectText('Not enough data yet', /this period has 5\./);
});

test('20 orders give a finding that opens its report', async ({openPhone}) => {
  const phone = await generateInsights(openPhone, 20);

  await phone.press(/^Sunflower Oil 1 L sold the most/);

  await phone.expectText('Order value', '₹12,000');
});

test('a tile opens its report, which is shared as CSV with text kept as text', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.placeOrder(
    await network.addProduct({name: '=1+1', sku: 'P-01'}),
  );
  const phone = await openPhone(network.admin);

  await phone.press('Order value: ₹600');
  await phone.press('Share as CSV');

  expect((await getSharedFile(phone)).content).toBe(
    "\uFEFFProduct,SKU,Units,Order value (INR)\r\n'=1+1,P-01,5,600.00\r\n",
  );
});

test('coverage leads through the areas to the shops that did not order', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  const north = await network.admin.post('/areas', {name: 'North'});
  const hills = await network.admin.post('/areas', {
    name: 'Hills',
    parentId: north.id,
  });
  await network.addShop({
    name: 'Hill Mart',
    phone: '08055500101',
    areaId: hills.id,
  });
  const order = await network.placeOrder(await network.addProduct());
  await network.distributor.post(`/orders/${order.id}/accept`);
  const phone = await openPhone(network.admin);

  await phone.press(/^Coverage: 50%/);
  await phone.press(/^North/);
  await phone.press(/^Hills/);

  await phone.expectText('Hill Mart', 'No accepted order yet');
  await phone.press(/^Hill Mart/);
  await phone.expectText(/08055500101/);
});

test('a custom range is checked, and an empty period says so', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.placeOrder(await network.addProduct());
  const phone = await openPhone(network.distributor);
  await phone.openTab('Reports');
  await phone.press(/^Order status/);
  await phone.openTab('Custom');

  await phone.press(/^End date/);
  await phone.fill({'End date': '2020-01-31'});
  await phone.press('Apply');
  await phone.expectText('The end date must not be before the start date');

  await phone.press(/^Start date/);
  await phone.fill({'Start date': '2020-01-01'});
  await phone.press('Apply');
  await phone.expectText('No orders in this period');
});

test('the dashboard updates when an order arrives', async ({openPhone}) => {
  const network = await createNetwork();
  const product = await network.addProduct();
  await network.placeOrder(product);
  const phone = await openPhone(network.admin);
  await expect(phone.getControl('button', 'Orders: 1')).toBeVisible();

  await network.placeOrder(product);

  await expect(phone.getControl('button', 'Orders: 2')).toBeVisible();
});
