import vectors from '../../../test/vectors/phone-checksum.json';
import {calculatePhoneChecksum, findSimilarShop} from './duplicates';

const POSITION = {lat: 12.9716, lng: 77.5946};
const buildShops = lat => [{name: 'Lakshmi Stores', lat, lng: 77.5946}];

test.each(vectors)('phone checksum: $name', ({phone, checksum}) => {
  expect(calculatePhoneChecksum(phone)).toBe(checksum);
});

test.each(['LAKSHMI', 'Laxmi Stores', 'Sri Lakshmi Store'])(
  '%s is similar to Lakshmi Stores',
  name => {
    expect(findSimilarShop(buildShops(12.9718), name, POSITION)).toEqual({
      name: 'Lakshmi Stores',
      distanceM: 22,
    });
  },
);

test.each(['Ganesh Stores', 'La', ''])(
  '"%s" is not similar to Lakshmi Stores',
  name => {
    expect(
      findSimilarShop(buildShops(12.9718), name, POSITION),
    ).toBeUndefined();
  },
);

test('the same name 56 m away is no duplicate', () => {
  expect(
    findSimilarShop(buildShops(12.9721), 'Lakshmi Stores', POSITION),
  ).toBeUndefined();
});
