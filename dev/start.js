// Starts the development server and Metro. Arguments go to `python -m dev` in server/.
const {concurrently} = require('concurrently');

// This computer's address on the local network. Without it, both listen on loopback only.
const lanHost = process.env.LAN_HOST;
const apiHost = lanHost ?? '127.0.0.1';
const apiPort = process.env.API_PORT ?? 8000;
const metroPort = process.env.METRO_PORT ?? 8081;
const apiUrl = `http://${apiHost}:${apiPort}`;
const serverArguments = process.argv.slice(2).join(' ');

console.log(
  `Preview: http://localhost:${metroPort}/preview\nAPI:     ${apiUrl}\n`,
);

concurrently(
  [
    {
      name: 'server',
      command: `poetry -C server run python -m dev --host ${apiHost} --port ${apiPort} ${serverArguments}`,
    },
    {
      name: 'metro',
      command: `expo start ${lanHost ? '--lan' : '--localhost'} --port ${metroPort}`,
      env: {
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Disables the debugger download and Bonjour advertising.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        SHELFWAY_PREVIEW: '1',
      },
    },
  ],
  {killOthersOn: ['failure', 'success']},
).result.catch(() => {
  process.exitCode = 1;
});
