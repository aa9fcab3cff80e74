/** Serves the browser preview, after rebuilding it if a source file is newer than the build. */
import { execSync } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/environment';
import { runProcesses } from '../../scripts/processes';
import { PREVIEW_PORT } from './environment';

const INDEX_PATH = path.join(PREVIEW_DIRECTORY, 'dist/index.html');
const IGNORED_NAMES = /^(\.expo|dist|node_modules|android|ios)$|\.test\.tsx?$|\.tsbuildinfo$/;

function getLatestModificationMs(entryPath: string): number {
  const stats = statSync(entryPath);
  const childNames = stats.isDirectory() ? readdirSync(entryPath) : [];
  const childTimes = childNames
    .filter((name) => !IGNORED_NAMES.test(name))
    .map((name) => getLatestModificationMs(path.join(entryPath, name)));
  return stats.isDirectory() ? Math.max(0, ...childTimes) : stats.mtimeMs;
}

const sourceModificationMs = Math.max(
  getLatestModificationMs(APP_DIRECTORY),
  getLatestModificationMs(path.join(ROOT_DIRECTORY, 'package-lock.json')),
);
const buildMs = statSync(INDEX_PATH, { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (sourceModificationMs > buildMs) {
  const startedAt = new Date();
  execSync('npm run build', { cwd: PREVIEW_DIRECTORY, stdio: 'inherit' });
  // Dated from its start, so that an edit made during the build triggers the next one.
  utimesSync(INDEX_PATH, startedAt, startedAt);
}

runProcesses([
  {
    cwd: PREVIEW_DIRECTORY,
    command: `sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
  },
]);
