const fs = require('node:fs');
const path = require('node:path');

const hasFirebaseConfiguration = fs.existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  dependencies: hasFirebaseConfiguration
    ? {}
    : {
        // The build phase that uploads debug symbols fails without the configuration file.
        '@react-native-firebase/crashlytics': {
          platforms: {ios: {scriptPhases: []}},
        },
      },
};
