// Runs the steps of a native build that need no SDK: autolinking and codegen.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');
const {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  runCommand,
} = require('./run-command');

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const runAutolinking = (...commandArguments) =>
  runCommand('npx', ['expo-modules-autolinking', ...commandArguments]);

const listLinkedPackages = platform => {
  const queryAutolinking = (command, platformName) =>
    JSON.parse(runAutolinking(command, '--json', '--platform', platformName));
  const config = queryAutolinking('react-native-config', platform);
  const {modules} = queryAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(config.dependencies),
    ...modules.map(({packageName}) => packageName),
  ];
};

// A library with native code has a Gradle module, and each one here supports both platforms.
const nativePackages = Object.keys(dependencies).filter(name =>
  ['build.gradle', 'build.gradle.kts'].some(fileName =>
    fs.existsSync(
      path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android', fileName),
    ),
  ),
);

runAutolinking('verify');

for (const platform of PLATFORMS) {
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = nativePackages.filter(
    name => !linkedPackages.includes(name),
  );
  assert(
    unlinkedPackages.length === 0,
    `Autolinking for ${platform} misses ${unlinkedPackages.join(', ')}`,
  );

  runCommand('node', [
    CODEGEN_SCRIPT,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, platform, 'codegen')}`,
  ]);
  console.log(
    `${platform}: ${nativePackages.length} native dependencies linked, codegen passed`,
  );
}
