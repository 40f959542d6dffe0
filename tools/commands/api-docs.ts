import { writeFile } from 'node:fs/promises';

import { API_PAGE, describeApi } from '../api-docs/api-page';
import { runCommand } from './run-command';

runCommand(async () => writeFile(API_PAGE, await describeApi()));
