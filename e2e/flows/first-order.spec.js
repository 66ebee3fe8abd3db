import {addMember} from '../support/api';
import {expect, test} from '../support/fixtures';
import {createNetwork} from '../support/network';

const OIL = 'Sunflower Oil 1 L';

const submitProduct = async (phone, {name = OIL, price = '120'} = {}) => {
  await phone.openTab('Catalog');
  await phone.press('Add product');
  await phone.fill({
    Name: name,
    SKU: 'P-01',
    Brand: 'Sunfield',
    'Price per unit': price,
  });
  await phone.press('Save');
};

test('acceptance check 1: a second product with the same SKU is refused', async ({
  openPhone,
}) => {
  const {admin} = await createNetwork();
  const phone = await openPhone(admin);
  await submitProduct(phone);
  await phone.expectText('₹120.00');

  await submitProduct(phone, {name: 'Mustard Oil 1 L'});

  await phone.expectText('SKU already exists');
  expect(await admin.listItems('/products')).toMatchObject([
    {sku: 'P-01', name: OIL, basePrice: '120.00'},
  ]);
});

test('acceptance check 2: an order of 5 at 10% off reaches the distributor at 540', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.addScheme(await network.addProduct({sku: 'P-01'}));
  const phone = await openPhone(network.retailer);
  await phone.addToCart(OIL, 5);
  await phone.press(/View cart/);
  await phone.expectText('₹600.00', '−₹60.00', '₹540.00');

  await phone.press('Place order · ₹540.00');

  await phone.expectText('Order placed');
  expect(await network.distributor.listItems('/orders')).toMatchObject([
    {gross: '600.00', discount: '60.00', net: '540.00'},
  ]);
});

test('acceptance check 3: 25 units under buy 10 get 1 give 2 free', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.addScheme(await network.addProduct(), {
    type: 'bxgy',
    minQty: 10,
    freeQty: 1,
  });
  const phone = await openPhone(network.retailer);

  await phone.orderProduct(OIL, 25);
  await phone.press(/SF-000001/);

  await phone.expectText('25 × ₹120.00 · 2 free');
  const [{id}] = await network.retailer.listItems('/orders');
  const {lines} = await network.retailer.get(`/orders/${id}`);
  expect(lines).toMatchObject([{qty: 25, freeQty: 2}]);
});

test('acceptance check 4: a rejection needs a reason, which the retailer sees', async ({
  openPhone,
}) => {
  const network = await createNetwork();
  await network.placeOrder(await network.addProduct());
  const distributorPhone = await openPhone(network.distributor);
  await distributorPhone.press('Review SF-000001');
  await distributorPhone.press('Reject');
  await distributorPhone.press('Reject order');
  await distributorPhone.expectText('Choose or type a reason');
  expect(await network.retailer.listItems('/orders')).toMatchObject([
    {status: 'submitted'},
  ]);

  await distributorPhone.fill({Reason: 'Closed for stocktaking'});
  await distributorPhone.press('Reject order');
  await distributorPhone.expectText('Rejected by the distributor');

  const retailerPhone = await openPhone(network.retailer);
  await retailerPhone.openTab('My orders');
  await retailerPhone.press(/SF-000001.*Rejected/);
  await retailerPhone.expectText('Closed for stocktaking');
});

test('acceptance check 9: after a switch, lists show only the second workspace', async ({
  openPhone,
}) => {
  const first = await createNetwork();
  const second = await createNetwork({
    distributorName: 'Eastern Agencies',
    retailerName: 'City Mart',
  });
  await first.placeOrder(await first.addProduct());
  await second.placeOrder(await second.addProduct());
  await addMember(second.distributor, 'distributor', {user: first.distributor});
  const phone = await openPhone(first.distributor);
  await phone.expectText('Lakshmi Stores');

  await phone.press(/^Metro Traders/);
  await phone.press(/^Eastern Agencies/);

  await phone.expectText('City Mart');
  await phone.expectNoText('Lakshmi Stores');
  await phone.openTab('Retailers');
  await phone.expectText('City Mart', 'Grocery · 08055500100');
  await phone.expectNoText('Lakshmi Stores');
});

test('a retailer cancels a submitted order', async ({openPhone}) => {
  const network = await createNetwork();
  await network.placeOrder(await network.addProduct());
  const phone = await openPhone(network.retailer);
  await phone.openTab('My orders');
  await phone.press(/SF-000001/);

  await phone.press('Cancel order');
  await phone.expectText('Cancel SF-000001?');
  await phone.press('Cancel order');

  await phone.expectText('This order was cancelled');
});
