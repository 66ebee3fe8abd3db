import {optimizeRoute} from '../../services/api/route-optimization';

/** Asks the server for a shorter order of shops. It saves nothing. */
export class RouteOptimizationStore {
  #api;

  constructor(workspace) {
    this.#api = workspace.api;
  }

  optimizeStops(retailerIds) {
    return optimizeRoute(this.#api, retailerIds);
  }
}
