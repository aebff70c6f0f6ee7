import { resolve } from 'node:path';

import { backUp, restore } from '../db/backup';
import type { Storage } from '../db/open';
import { SetupError } from '../errors';
import { addAccount, resetPassword } from './accounts';

type Command = {
  takes: string[];
  summary: string;
  run(storage: Storage, ...args: string[]): Promise<string>;
};

const COMMANDS: Record<string, Command> = {
  backup: {
    takes: ['FILE'],
    summary: 'Copy all data to a new file; the server can keep running',
    async run(storage, file) {
      await backUp(storage, resolve(file));
      return `Backed up to ${resolve(file)}`;
    },
  },
  restore: {
    takes: ['FILE'],
    summary: 'Fill an empty database from a backup',
    async run(storage, file) {
      await restore(storage, resolve(file));
      return `Restored into ${storage.databaseUrl ? 'PostgreSQL' : storage.dataDir}`;
    },
  },
  'add-account': {
    takes: ['EMAIL', 'NAME'],
    summary: 'Create an account, also while sign-up is closed',
    async run(storage, email, name) {
      const { user, password } = await addAccount(storage, email, name);
      return `Created ${user.email} with the password ${password}`;
    },
  },
  'reset-password': {
    takes: ['EMAIL'],
    summary: 'Print a new password, and end the sessions of the account',
    run: async (storage, email) => `The new password is ${await resetPassword(storage, email)}`,
  },
};

const line = (usage: string, summary: string) => `  ${usage.padEnd(24)}${summary}`;

export const HELP = [
  'Usage: slam-scoring [command] [options]',
  '',
  'Without a command, it serves the API, the website and the phone app.',
  '',
  line('--port N', 'The port; 3000 unless given, and 0 takes a free one'),
  line('--data DIR', 'The folder of the database; your data folder unless given'),
  line('--lan', 'Let phones on this network join, over plain HTTP'),
  line('--demo', 'Open a sample slam that is thrown away afterwards'),
  line('--close-signup', 'Refuse new accounts'),
  line('--help, --version', 'Print this, or the version'),
  '',
  'Commands:',
  ...Object.entries(COMMANDS).map(([name, { takes, summary }]) => line([name, ...takes].join(' '), summary)),
  '',
  'Environment:',
  line('DATABASE_URL', 'Use PostgreSQL instead of the folder'),
  line('PUBLIC_URL', 'The address that links carry, such as https://slam.example.org'),
  line('TRUST_PROXY', 'The addresses of your proxies, such as 127.0.0.1'),
  line('LISTEN_HOST', 'The address to listen on; 127.0.0.1 unless given'),
  line('PORT', 'As --port'),
  line('LOG_LEVEL', 'silent, error, warn (the default) or info'),
].join('\n');

/** Returns what to print. */
export function runCommand(storage: Storage, [name = '', ...args]: string[]): Promise<string> {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new SetupError(`There is no command "${name}". See --help.`);
  if (args.length !== command.takes.length) {
    throw new SetupError(`Usage: slam-scoring ${name} ${command.takes.join(' ')}`);
  }
  return command.run(storage, ...args);
}
