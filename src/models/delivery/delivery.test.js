import vectors from '../../../test/vectors/delivery.json';
import {serializeMoney} from '../../utils/money';
import {calculateDeliveredLine} from './delivery';

const LINE_WITH_FREE_UNITS = {
  qty: 25,
  freeQty: 2,
  net: '3000.00',
  scheme: {minQty: 10, freeQty: 1},
};

test.each(vectors.cases)('matches the shared vector: $name', vector => {
  const {earnedFreeQty, deliveredNet} = calculateDeliveredLine(vector, {
    qty: vector.deliveredQty,
  });

  expect({earnedFreeQty, deliveredNet: serializeMoney(deliveredNet)}).toEqual(
    vector.expected,
  );
});

test('a whole line is not short', () => {
  expect(calculateDeliveredLine(LINE_WITH_FREE_UNITS, {qty: 25}).isShort).toBe(
    false,
  );
});

test('lowered free units make a line short', () => {
  expect(
    calculateDeliveredLine(LINE_WITH_FREE_UNITS, {qty: 25, freeQty: 1}).isShort,
  ).toBe(true);
});
