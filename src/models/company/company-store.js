import * as companiesApi from '../../services/api/companies';
import {fetchAllPages} from '../data/paged-list';
import {Resource} from '../data/resource';

/** The companies that a distributor serves, and the set-up progress of an admin's company. */
export class CompanyStore {
  constructor(workspace) {
    this.companies = new Resource(workspace, {
      cacheName: 'companies',
      topics: ['distributor'],
      fetchData: () =>
        fetchAllPages(params =>
          companiesApi.listCompanies(workspace.api, params),
        ),
    });
    this.setupProgress = new Resource(workspace, {
      cacheName: 'setupProgress',
      topics: ['catalog', 'distributor', 'retailer', 'member'],
      fetchData: () => companiesApi.getSetupProgress(workspace.api),
    });
  }
}
