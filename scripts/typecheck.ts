import { existsSync } from 'node:fs';
import { join } from 'node:path';

import manifest from '../package.json';
import { ROOT, runOrExit } from './checkout.mjs';

for (const project of [...manifest.workspaces, '.']) {
  if (!existsSync(join(ROOT, project, 'tsconfig.json'))) continue;
  console.log(`Checking the types in ${project}`);
  runOrExit(process.execPath, ['node_modules/typescript/bin/tsc', '--project', project]);
}
