import '../../locales/i18n';
import {formatCompactAmount} from '../../utils/format-figures';
import {ChangeFeed} from '../data/change-feed';
import {debounceChanges} from '../data/debounce-changes';
import {resolveDates} from './period';
import {calculateChange, sortRows} from './report';

test('a preset of 30 days includes today', () => {
  expect(resolveDates({period: '30d'}, '2027-01-10')).toEqual({
    from: '2026-12-12',
    to: '2027-01-10',
  });
});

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

test.each([
  ['99999.00', 'INR', '₹99,999'],
  ['1247000.00', 'INR', '₹12.47L'],
  ['30000000.00', 'INR', '₹3Cr'],
  ['1247000.00', 'USD', '$1.25M'],
])('%s %s is abbreviated to %s', (amount, currency, expected) => {
  expect(formatCompactAmount(amount, currency)).toBe(expected);
});

describe('debounced changes', () => {
  const subscribe = () => {
    const changes = new ChangeFeed();
    const listener = jest.fn();
    const unsubscribe = debounceChanges(changes, 1000).subscribe(
      ['order'],
      listener,
    );
    return {changes, listener, unsubscribe};
  };

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a steady stream of changes reloads once per delay', () => {
    const {changes, listener} = subscribe();

    for (let index = 0; index < 20; index += 1) {
      changes.publish('order');
      jest.advanceTimersByTime(100);
    }

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('unsubscribing cancels the pending reload', () => {
    const {changes, listener, unsubscribe} = subscribe();
    changes.publish('order');

    unsubscribe();
    jest.advanceTimersByTime(1000);

    expect(listener).not.toHaveBeenCalled();
  });
});
