export const checkHealth = api => api.get('/health');
