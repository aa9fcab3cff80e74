import { DATABASE_URL, readPort, REDIS_URL } from '../../scripts/environment';

const REDIS_DATABASE_COUNT = 16;

export const API_PORT = readPort('E2E_API_PORT', 8100);
export const PREVIEW_PORT = readPort('E2E_PREVIEW_PORT', 8101);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Returns DATABASE_URL with `_e2e` appended to the database name. */
export function getDatabaseUrl(): string {
  const url = new URL(DATABASE_URL);
  url.pathname += '_e2e';
  return url.href;
}

/** Returns REDIS_URL with another database index, so the dev worker takes no task of a test. */
export function getRedisUrl(): string {
  const url = new URL(REDIS_URL);
  const index = Number(url.pathname.slice(1));
  url.pathname = `/${(index + REDIS_DATABASE_COUNT / 2) % REDIS_DATABASE_COUNT}`;
  return process.env.E2E_REDIS_URL ?? url.href;
}
