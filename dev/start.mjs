// Serves the app with simulated devices, to a browser and to a development build on the same
// network. Arguments go to `expo start`: `npm run dev -- --localhost --port 8090`.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const projectRoot = fileURLToPath(new URL('.', import.meta.url));

const server = spawn(
  process.execPath,
  [expoCli, 'start', projectRoot, '--dev-client', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Skips the download of React Native DevTools. Internal to Expo: recheck on an SDK upgrade.
      EXPO_UNSTABLE_HEADLESS: '1',
      // A lazy bundle for a file outside dev/ is answered with 404.
      EXPO_NO_METRO_LAZY: '1',
    },
  },
);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
