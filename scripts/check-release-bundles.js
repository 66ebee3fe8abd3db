// Bundles and compiles the JavaScript of both release builds, as Gradle and Xcode do.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');
const {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  runCommand,
} = require('./run-command');

const MAX_BYTECODE_BYTES = 9_000_000;
const HERMESC_PATHS_BY_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS_BY_PLATFORM[process.platform],
);

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const buildBundle = (platform, bundlePath) =>
  runCommand(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=true',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {EXPO_PUBLIC_API_URL: 'https://shelfway.example.com'},
  );

/** Checks the source map, which lists each module of the bundle. */
const checkSources = bundlePath => {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const paths = sources.map(source => source.replaceAll('\\', '/'));
  assert(
    paths.includes('/src/App.js'),
    `${bundlePath}.map does not list /src/App.js, so its paths are not relative to the project`,
  );
  const devPaths = paths.filter(source => /^\/(dev|e2e|test)\//.test(source));
  assert(
    devPaths.length === 0,
    `${bundlePath} contains development code: ${devPaths.join(', ')}`,
  );
};

const compileBundle = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    // Keeps debug information out of the bytecode, as the release builds do.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
};

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
  buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  const byteCount = compileBundle(bundlePath);
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is ${formatMegabytes(byteCount)}; the limit is ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
  );
  console.log(
    `${platform}: ${formatMegabytes(byteCount)} of bytecode, nothing from dev/`,
  );
}
