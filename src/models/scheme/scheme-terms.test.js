import {buildProduct} from '../../../test/records';
import '../../locales/i18n';
import {describeExample, getSchemeStatus} from './scheme-terms';

const buildTerms = overrides => ({
  type: 'percent',
  value: '10',
  minQty: '1',
  freeQty: '',
  ...overrides,
});

test.each([
  [{type: 'bxgy', minQty: '10', freeQty: '1'}, 'Order 25, get 2 free'],
  [{type: 'flat', minQty: '10', value: '30'}, 'Order 25, save ₹60'],
  [{value: '12,5'}, 'Order 5, save 12.5%'],
  [{value: '101'}, null],
  [{minQty: ''}, null],
])('the example of %j is %s', (overrides, expected) => {
  expect(describeExample(buildTerms(overrides), undefined, 'INR')).toBe(
    expected,
  );
});

test('the example uses the price of the product', () => {
  expect(describeExample(buildTerms(), buildProduct(), 'INR')).toBe(
    'Order 5 × Sunflower Oil 1 L, pay ₹540 instead of ₹600',
  );
});

test.each([
  ['2026-12-31', 'upcoming'],
  ['2027-01-01', 'active'],
  ['2027-01-31', 'active'],
  ['2027-02-01', 'ended'],
])('on %s a scheme for January 2027 is %s', (today, expected) => {
  const scheme = {startDate: '2027-01-01', endDate: '2027-01-31'};

  expect(getSchemeStatus(scheme, today)).toBe(expected);
});
