import {resolveDates} from './period';

test('a preset of 30 days includes today', () => {
  expect(resolveDates({period: '30d'}, '2027-01-10')).toEqual({
    from: '2026-12-12',
    to: '2027-01-10',
  });
});
