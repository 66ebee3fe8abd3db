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

// Set by dev/start.js, so a release build works without dev/.
if (process.env.SHELFWAY_PREVIEW) {
  require('./dev/preview/serve-preview').addPreviewPages(config);
}

module.exports = config;
