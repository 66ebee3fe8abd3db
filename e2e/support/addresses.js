// Not the ports of `npm run dev`, so that the flows never write to a developer's data.
const {API_PORT = '8010', METRO_PORT = '8091'} = process.env;

module.exports = {
  API_PORT,
  METRO_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: `http://localhost:${METRO_PORT}`,
};
