import {normalizeTypedAmount, parseMoney} from './money';

test.each([
  ['120', 120_00],
  [' 120.5 ', 120_50],
  ['120,50', 120_50],
  ['1,250', null],
  ['1.005', null],
  ['-1', null],
  ['1e3', null],
])('the typed amount "%s" is %s minor units', (text, expectedMinorUnits) => {
  expect(parseMoney(normalizeTypedAmount(text))).toBe(expectedMinorUnits);
});
