import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  APP_DIRECTORY,
  createServerEnvironment,
  PREVIEW_DIRECTORY,
  readPort,
  SERVER_DIRECTORY,
} from './environment';
import { runManagementCommand, runProcesses, WORKER_COMMAND } from './processes';

const apiPort = readPort('API_PORT', 8000);
const metroPort = readPort('METRO_PORT', 8081);
const previewPort = readPort('PREVIEW_PORT', 8082);

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? 'localhost';
}

async function waitUntilResponding(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(500, undefined, { ref: false });
}

async function printSummaryWhenReady(testLogins: string): Promise<void> {
  await waitUntilResponding(`http://127.0.0.1:${apiPort}/health`);
  await waitUntilResponding(`http://localhost:${metroPort}/status`);
  await waitUntilResponding(`http://localhost:${previewPort}/status`);
  console.log(`
Dito is running. Press Ctrl-C to stop it.

  Browser preview  http://localhost:${previewPort}
  Phone (Metro)    exp://${findLanAddress()}:${metroPort}
  API              http://localhost:${apiPort}

${testLogins}`);
}

const server = { cwd: SERVER_DIRECTORY, env: createServerEnvironment() };
const appEnvironment = {
  EXPO_PUBLIC_API_PORT: String(apiPort),
  // Online, Expo CLI needs its own servers to start and can prompt for an account.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
};

console.log('Preparing the database…');
const testLogins = runManagementCommand(['prepare_dev'], server.env);
mkdirSync(path.join(SERVER_DIRECTORY, 'var'), { recursive: true });

runProcesses([
  {
    ...server,
    name: 'api',
    // Every interface, so that a phone on the same network can connect.
    command: `uvicorn config.asgi:application --host 0.0.0.0 --port ${apiPort} --reload --log-level warning`,
  },
  { ...server, name: 'worker', command: WORKER_COMMAND },
  { ...server, name: 'beat', command: 'celery -A config --quiet beat --schedule var/beat' },
  {
    name: 'metro',
    cwd: APP_DIRECTORY,
    env: appEnvironment,
    command: `expo start --port ${metroPort}`,
  },
  {
    name: 'preview',
    cwd: PREVIEW_DIRECTORY,
    env: appEnvironment,
    command: `expo start --port ${previewPort}`,
  },
]);
void printSummaryWhenReady(testLogins);
