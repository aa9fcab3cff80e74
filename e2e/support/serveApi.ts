/** Starts the API and its Celery worker on an empty database. */
import { createServerEnvironment, SERVER_DIRECTORY } from '../../scripts/environment';
import { runManagementCommand, runProcesses, WORKER_COMMAND } from '../../scripts/processes';
import { API_PORT, getDatabaseUrl, getRedisUrl } from './environment';

const env = createServerEnvironment({ DATABASE_URL: getDatabaseUrl(), REDIS_URL: getRedisUrl() });
const server = { cwd: SERVER_DIRECTORY, env };

runManagementCommand(['prepare_dev', '--reset', '--no-sample-users'], env);
runProcesses([
  {
    ...server,
    name: 'api',
    command: `uvicorn config.asgi:application --port ${API_PORT} --log-level warning`,
  },
  { ...server, name: 'worker', command: WORKER_COMMAND },
]);
