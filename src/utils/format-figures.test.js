import '../locales/i18n';
import {formatCompactAmount} from './format-figures';

test.each([
  ['99999.00', 'INR', '₹99,999'],
  ['1247000.00', 'INR', '₹12.47L'],
  ['30000000.00', 'INR', '₹3Cr'],
  ['1247000.00', 'USD', '$1.25M'],
])('%s %s is abbreviated to %s', (amount, currency, expected) => {
  expect(formatCompactAmount(amount, currency)).toBe(expected);
});
