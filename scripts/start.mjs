import { setUp } from './checkout.mjs';

setUp();

// npm has moved to the checkout, but a path in a flag is meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
// In this process, so that the server gets the flags and signals itself.
await import(new URL('../dist/server/cli.js', import.meta.url).href);
