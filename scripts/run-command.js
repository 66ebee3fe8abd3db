const {execFileSync} = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out', 'phone');
const PLATFORMS = ['android', 'ios'];

/** Returns the standard output, and throws when the exit status is not 0. */
const runCommand = (command, commandArguments, env = {}) =>
  execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env},
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

module.exports = {OUTPUT_DIRECTORY, PLATFORMS, PROJECT_DIRECTORY, runCommand};
