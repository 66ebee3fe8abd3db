/** @returns {Promise<import('./schema').PageSurveyRead>} */
export const listSurveys = (api, params) => api.get('/surveys', params);

/** @returns {Promise<import('./schema').SurveyReference>} */
export const getSurveyReference = (api, position) =>
  api.get('/surveys/reference', position);

/** @param {import('./schema').SurveyCreate} survey */
export const createSurvey = (api, survey) => api.post('/surveys', survey);

/** @param {import('./schema').ConversionCreate} conversion */
export const convertSurvey = (api, conversion) =>
  api.post('/surveys/conversions', conversion);
