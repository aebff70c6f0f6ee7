#!/usr/bin/env node
import { Refusal } from '@slam/rules';

import { version } from '../../package.json';
import { serve, serveDemo } from './cli/serve';
import { readSettings } from './cli/settings';
import { SetupError } from './errors';

const commands = () => import('./cli/commands');

try {
  const { options, flags, positionals } = readSettings(process.argv.slice(2), process.env);
  if (flags.help) console.log((await commands()).HELP);
  else if (flags.version) console.log(version);
  else if (positionals.length > 0) console.log(await (await commands()).runCommand(options, positionals));
  else await (flags.demo ? serveDemo : serve)(options);
} catch (error) {
  if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
