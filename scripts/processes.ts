import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from './environment';

// Threads start faster than the default forked pool, which is also unsafe on macOS.
export const WORKER_COMMAND =
  'celery -A config --quiet worker --pool threads --concurrency 2 --loglevel WARNING ' +
  '--without-mingle --without-gossip';

/** Runs a Django management command and returns its output. Exits if the command fails. */
export function runManagementCommand(commandArguments: string[], env: NodeJS.ProcessEnv): string {
  const { status, stdout } = spawnSync('python', ['manage.py', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) process.exit(status ?? 1);
  return stdout;
}

/** Runs the commands with prefixed output. When one exits or on Ctrl-C, all of them stop. */
export function runProcesses(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
    padPrefix: true,
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
