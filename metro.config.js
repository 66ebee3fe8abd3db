const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['server', 'out', 'screenshots', 'test-results'].map(
    directory =>
      new RegExp(
        `^${path.join(__dirname, directory, '/').replace(/\W/g, '\\$&')}`,
      ),
  ),
];

if (process.env.NODE_ENV === 'production') {
  const {EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_MAPBOX_TOKEN: mapboxToken} =
    process.env;
  // Android release builds refuse plain HTTP.
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release bundle needs EXPO_PUBLIC_API_URL set to the server's https:// address, got ${JSON.stringify(apiUrl)}`,
    );
  }
  // Babel inlines both settings, and Metro's cache key does not include them.
  config.cacheVersion = `${config.cacheVersion} ${apiUrl} ${mapboxToken}`;
}

// Set by dev/start.js, so a release build works without dev/.
if (process.env.SHELFWAY_PREVIEW) {
  require('./dev/preview/serve-preview').addPreviewPages(config);
}

module.exports = config;
