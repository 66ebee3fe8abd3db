/** @returns {Promise<import('./schema').PageCompanyRead>} */
export const listCompanies = (api, params) => api.get('/companies', params);

/** @returns {Promise<import('./schema').SetupProgress>} */
export const getSetupProgress = api => api.get('/companies/setup-progress');

/** @param {import('./schema').CompanyCreate} company */
export const createCompany = (api, company) => api.post('/companies', company);
