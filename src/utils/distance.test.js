import vectors from '../../test/vectors/distance.json';
import {calculateDistanceM} from './distance';

const toPoint = ([lat, lng]) => ({lat, lng});

test.each(vectors)('distance: $name', ({start, end, distanceM}) => {
  expect(calculateDistanceM(toPoint(start), toPoint(end))).toBe(distanceM);
});
