import { invalid } from '@slam/rules';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export const isLoopback = (url: string) => LOOPBACK.includes(new URL(url).hostname);

/** The origin in an address as typed or pasted. Throws a `Refusal` with a message for the field `server`. */
export function parseServerAddress(text: string): string {
  const typed = text.trim();
  const address = typed.includes('://') ? typed : `https://${typed}`;
  if (!URL.canParse(address)) throw invalid({ server: 'Enter an address such as slam.example.org.' });
  const { protocol, origin } = new URL(address);
  if (protocol === 'https:' || (protocol === 'http:' && isLoopback(origin))) return origin;
  throw invalid({ server: 'The app needs a server with HTTPS. Without it, use a browser.' });
}
