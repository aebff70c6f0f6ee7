import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import envPaths from 'env-paths';

import { errorMessage, SetupError } from '../errors';
import type { ServerOptions } from '../index';

const DEFAULT_PORT = '3000';
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

function parseFlags(args: string[]) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: {
        port: { type: 'string' },
        data: { type: 'string' },
        lan: { type: 'boolean' },
        demo: { type: 'boolean' },
        'close-signup': { type: 'boolean' },
        help: { type: 'boolean', short: 'h' },
        version: { type: 'boolean', short: 'v' },
      },
    });
  } catch (error) {
    throw new SetupError(`${errorMessage(error).split(/\.\s/)[0]}. See --help.`);
  }
}

function portFrom(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new SetupError(`A port is a number from 0 to 65535, not "${text}".`);
}

function logLevelFrom(text: string): string {
  if (LOG_LEVELS.includes(text)) return text;
  throw new SetupError(`LOG_LEVEL is one of ${LOG_LEVELS.join(', ')}, not "${text}".`);
}

function proxiesFrom(text: string): string {
  const isAddressOrRange = (entry: string) => isIP(entry.trim().replace(/\/\d+$/, '')) > 0;
  if (text.split(',').every(isAddressOrRange)) return text;
  throw new SetupError(`TRUST_PROXY lists addresses or ranges, such as 127.0.0.1,10.0.0.0/8, not "${text}".`);
}

export function readSettings(args: string[], env: NodeJS.ProcessEnv) {
  const { values: flags, positionals } = parseFlags(args);
  const options: ServerOptions = {
    port: portFrom(flags.port ?? (env.PORT || DEFAULT_PORT)),
    dataDir: resolve(flags.data ?? envPaths('slam-scoring', { suffix: '' }).data),
    lan: flags.lan,
    signupOpen: !flags['close-signup'],
    databaseUrl: env.DATABASE_URL || undefined,
    publicUrl: env.PUBLIC_URL || undefined,
    host: env.LISTEN_HOST || undefined,
    trustProxy: env.TRUST_PROXY ? proxiesFrom(env.TRUST_PROXY) : undefined,
    logLevel: logLevelFrom(env.LOG_LEVEL || 'warn'),
  };
  return { options, flags, positionals };
}
