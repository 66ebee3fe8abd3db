import {calculateChange, sortRows} from './report';

test('there is no change from an earlier value of zero', () => {
  expect(calculateChange('600.00', '0.00')).toBeNull();
});

test('amounts sort as numbers', () => {
  const rows = [{orderValue: '1000.00'}, {orderValue: '900.00'}];

  expect(sortRows(rows, {field: 'orderValue'})).toEqual([
    {orderValue: '900.00'},
    {orderValue: '1000.00'},
  ]);
});

test.each([true, false])(
  'a missing figure sorts last when isDescending is %s',
  isDescending => {
    const rows = [{compliance: null}, {compliance: 50}];

    expect(sortRows(rows, {field: 'compliance', isDescending})).toEqual([
      {compliance: 50},
      {compliance: null},
    ]);
  },
);
