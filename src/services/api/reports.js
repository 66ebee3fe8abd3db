import {CSV_CONFIG} from './request-configs';

/** @returns {Promise<import('./schema').DashboardRead>} */
export const getDashboard = (api, period) => api.get('/dashboard', {period});

/** @returns {Promise<import('./schema').AttentionRead>} */
export const getAttention = api => api.get('/dashboard/attention');

/** @returns {Promise<import('./schema').PageOverdueRetailer>} */
export const listOverdueRetailers = (api, params) =>
  api.get('/dashboard/overdue-retailers', params);

/** @param {import('./schema').ReportName} name */
export const getReport = (api, name, params) =>
  api.get(`/reports/${name}`, params);

export const getReportCsv = (api, name, params) =>
  api.get(`/reports/${name}`, {...params, format: 'csv'}, CSV_CONFIG);

/** @returns {Promise<import('./schema').PageUncoveredRetailer>} */
export const listUncoveredRetailers = (api, params) =>
  api.get('/reports/coverage/uncovered-retailers', params);

export const getUncoveredRetailersCsv = (api, params) =>
  api.get(
    '/reports/coverage/uncovered-retailers',
    {...params, format: 'csv'},
    CSV_CONFIG,
  );
