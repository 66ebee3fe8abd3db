/** @returns {Promise<import('./schema').PageInsightRead>} */
export const listInsights = (api, params) => api.get('/insights', params);

/**
 * @param {import('./schema').InsightCreate} period
 * @returns {Promise<import('./schema').InsightRead>}
 */
export const createInsight = (api, period, locale) =>
  api.post('/insights', period, {params: {locale}});
