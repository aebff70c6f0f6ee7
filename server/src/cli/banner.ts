import { renderUnicodeCompact } from 'uqr';

import type { Server, ServerOptions } from '../index';
import { linkFrom } from '../links/links';
import { publicOrigin } from '../network';
import type { Demo } from './demo';

const row = (label: string, value: string) => `  ${label.padEnd(14)}${value}`;

/** Its blocks stand for the light modules, so it needs light on dark whatever the terminal's own colours are. */
function qrCode(text: string, colour: boolean): string[] {
  const lines = renderUnicodeCompact(text, { border: 2 }).split('\n');
  return lines.map((line) => (colour ? `  \x1b[97;40m${line}\x1b[0m` : `  ${line}`));
}

function forPhones({ lanUrl }: Server, { lan, publicUrl }: ServerOptions, colour: boolean): string[] {
  if (!lan)
    return publicUrl ? [] : ['', 'Only this computer can connect. To let phones join, start with --lan.'];
  return [
    '',
    ...(lanUrl
      ? [`Phones on this network open ${lanUrl}/app`, '', ...qrCode(`${lanUrl}/app`, colour), '']
      : ['This computer is on no network yet. Once it is, links will carry its address there.']),
    'This is plain HTTP, for a network that you trust. Sign in on this computer and',
    'give phones the control link, so that no password crosses the network.',
  ];
}

function aboutDemo({ email, password, control, projector }: Demo, origin: string): string[] {
  return [
    '',
    'This is a sample slam. All of it is thrown away when the server stops.',
    row('E-mail', email),
    row('Password', password),
    row('Live control', linkFrom(control, origin).url),
    row('Projector', linkFrom(projector, origin).url),
    row('PIN', projector.pin ?? ''),
  ];
}

/** What is printed once the server is ready. The first address in it is the server's own. */
export function banner(server: Server, options: ServerOptions, demo?: Demo, colour = false): string {
  const origin = publicOrigin(options);
  return [
    `Slam Scoring is running at ${server.url}`,
    row('Sign up', `${origin ?? server.url}/`),
    row('Phone app', `${origin ?? server.url}/app`),
    ...(demo
      ? aboutDemo(demo, origin ?? server.lanUrl ?? server.url)
      : [row('Data', options.databaseUrl ? 'PostgreSQL' : options.dataDir)]),
    ...forPhones(server, options, colour),
  ].join('\n');
}
