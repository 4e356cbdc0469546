import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

const SERVER_PORT = process.env.PORT ?? '3000';
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// With these variables Expo needs no account and downloads nothing.
const expoEnv = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_API_PORT: SERVER_PORT,
};
const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find((item) => item?.family === 'IPv4' && !item.internal);

console.log(`
Server           http://localhost:${SERVER_PORT}
Metro (phone)    http://${lanInterface?.address ?? 'localhost'}:${METRO_PORT}
Browser preview  http://localhost:${PREVIEW_PORT}
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server', env: { PORT: SERVER_PORT } },
    { name: 'phone', command: `expo start --dev-client --port ${METRO_PORT}`, env: expoEnv },
    { name: 'preview', command: `expo start dev --port ${PREVIEW_PORT}`, env: expoEnv },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
