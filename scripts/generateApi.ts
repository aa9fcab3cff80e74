import { execFileSync } from 'node:child_process';

import { createServerEnvironment, ROOT_DIRECTORY } from './environment';
import { runManagementCommand } from './processes';

runManagementCommand(['spectacular', '--file', 'openapi.yaml'], createServerEnvironment());
execFileSync('openapi-ts', ['--silent'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
