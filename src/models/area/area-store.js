import * as areasApi from '../../services/api/areas';
import {PagedList, fetchAllPages} from '../data/paged-list';
import {flattenAreaTree, localizeArea} from './area';

const TOPICS = ['area'];

/** A company's area tree. */
export class AreaStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /** All areas by name, the root included, for a picker. */
  createList() {
    return new PagedList(this.#workspace, {
      topics: TOPICS,
      fetchPage: async params => {
        const page = await this.#fetchPage(params);
        return {...page, items: page.items.map(localizeArea)};
      },
    });
  }

  /** The whole tree as one page, or the matches of a search without their `depth`. */
  createTreeList() {
    return new PagedList(this.#workspace, {
      cacheName: 'areaTree',
      topics: TOPICS,
      fetchPage: async ({search}) => {
        const areas = await fetchAllPages(params =>
          this.#fetchPage({...params, search}),
        );
        const items = search
          ? areas.filter(area => area.parentId !== null)
          : flattenAreaTree(areas);
        return {items, nextCursor: null};
      },
    });
  }

  /** Creates an area when `areaId` is undefined. */
  saveArea(areaId, values) {
    const {api} = this.#workspace;
    const request = areaId
      ? areasApi.updateArea(api, areaId, values)
      : areasApi.createArea(api, values);
    return this.#workspace.applyChange(TOPICS, request);
  }

  deleteArea(areaId) {
    return this.#workspace.applyChange(
      TOPICS,
      areasApi.deleteArea(this.#workspace.api, areaId),
    );
  }

  #fetchPage(params) {
    return areasApi.listAreas(this.#workspace.api, params);
  }
}
