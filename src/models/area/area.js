import i18next from 'i18next';
import {groupBy} from '../../utils/collections';

// The server names the root area in English.
const ROOT_AREA_NAME = 'All areas';

export const formatAreaName = name =>
  name === ROOT_AREA_NAME ? i18next.t('areas.root') : name;

export const localizeArea = area => ({
  ...area,
  name: formatAreaName(area.name),
});

/** The value of a multiple-choice field. The root alone gives an empty selection. */
export const listChosenAreas = areas =>
  areas.length === 1 && areas[0].name === ROOT_AREA_NAME
    ? []
    : areas.map(localizeArea);

export const formatAreaNames = areas =>
  areas.map(({name}) => formatAreaName(name)).join(', ');

/** Lists the areas below the root, each followed by its descendants, with `depth` from 0. */
export const flattenAreaTree = areas => {
  const childrenByParentId = groupBy(areas, area => area.parentId);
  const listDescendants = (parentId, depth) =>
    (childrenByParentId.get(parentId) ?? []).flatMap(area => [
      {...area, depth},
      ...listDescendants(area.id, depth + 1),
    ]);
  const [root] = childrenByParentId.get(null);
  return listDescendants(root.id, 0);
};

/** The root area says nothing about where a shop is, so a shop's caption omits it. */
export const isRootAreaName = name => name === ROOT_AREA_NAME;
