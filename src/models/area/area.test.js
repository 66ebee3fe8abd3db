import {ROOT_AREA, buildArea} from '../../../test/setup-records';
import {flattenAreaTree} from './area';

test('flattenAreaTree lists each area before its descendants', () => {
  const areas = [
    ROOT_AREA,
    buildArea({id: 'bazaar', name: 'Bazaar', parentId: 'south'}),
    buildArea({id: 'north', name: 'North'}),
    buildArea({id: 'south', name: 'South'}),
  ];

  expect(flattenAreaTree(areas).map(({name, depth}) => [name, depth])).toEqual([
    ['North', 0],
    ['South', 0],
    ['Bazaar', 1],
  ]);
});
