// Starts Metro for phones, and the browser preview in front of it.
import { networkInterfaces } from 'node:os';

import { createPreviewServer } from './createPreviewServer';
import { METRO_PORT, PREVIEW_PORT, PREVIEW_URL } from './ports';
import { spawnExpo } from './spawnExpo';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1';
}

createPreviewServer().listen(PREVIEW_PORT, '127.0.0.1', () => {
  const expoProcess = spawnExpo(['start', '--port', String(METRO_PORT)]);
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => expoProcess.kill());

  console.log(`Phone (Expo Go):  exp://${getLanAddress()}:${METRO_PORT}`);
  console.log(`Browser preview:  ${PREVIEW_URL}`);
  console.log(`With sample data: ${PREVIEW_URL}/?data=cafe`);
});
