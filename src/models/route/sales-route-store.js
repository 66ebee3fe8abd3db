import {listMembers} from '../../services/api/members';
import * as routesApi from '../../services/api/routes';
import {PagedList} from '../data/paged-list';

const TOPICS = ['route'];

/** A company's sales routes, as its admin edits them. */
export class SalesRouteStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  createList() {
    return new PagedList(this.#workspace, {
      cacheName: 'routes',
      topics: TOPICS,
      fetchPage: params => routesApi.listRoutes(this.#workspace.api, params),
    });
  }

  /** The sales executives to whom a route can be assigned, each with its user's `id`. */
  createSalesUserList() {
    return new PagedList(this.#workspace, {
      topics: ['member'],
      fetchPage: async params => {
        const {items, nextCursor} = await listMembers(this.#workspace.api, {
          ...params,
          role: 'sales',
          status: 'active',
        });
        return {
          items: items.map(({userId, name, identifier}) => ({
            id: userId,
            name: name || identifier,
            identifier,
          })),
          nextCursor,
        };
      },
    });
  }

  /** Creates a route when `routeId` is undefined. */
  saveRoute(routeId, values) {
    const {api} = this.#workspace;
    const request = routeId
      ? routesApi.updateRoute(api, routeId, values)
      : routesApi.createRoute(api, values);
    return this.#workspace.applyChange(TOPICS, request);
  }

  deleteRoute(routeId) {
    return this.#workspace.applyChange(
      TOPICS,
      routesApi.deleteRoute(this.#workspace.api, routeId),
    );
  }
}
