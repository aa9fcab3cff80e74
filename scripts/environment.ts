import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const PREVIEW_DIRECTORY = path.join(APP_DIRECTORY, 'dev');

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/dito';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

export function readPort(name: string, defaultPort: number): number {
  return Number(process.env[name] ?? defaultPort);
}

/** Returns the environment of a server process: dev settings, with server/.venv first on PATH. */
export function createServerEnvironment(overrides: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
  const binaryDirectory = path.join(SERVER_DIRECTORY, '.venv/bin');
  if (!existsSync(binaryDirectory)) {
    console.error('server/.venv is missing. Run: poetry -C server install');
    process.exit(1);
  }
  return {
    ...process.env,
    PATH: `${binaryDirectory}${path.delimiter}${process.env.PATH}`,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PYTHONUNBUFFERED: '1',
    DATABASE_URL,
    REDIS_URL,
    ...overrides,
  };
}
