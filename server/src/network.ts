import { networkInterfaces } from 'node:os';

import { SetupError } from './errors';

export type NetworkOptions = {
  /** 0 takes any free port. */
  port: number;
  /** Listens on every interface, in plain HTTP, and puts the network address into links. */
  lan?: boolean;
  /** The address to listen on for a proxy that is not on this machine. */
  host?: string;
  /** The origin that links carry. */
  publicUrl?: string;
  listInterfaces?: typeof networkInterfaces;
};

/** Containers, virtual machines and VPNs have addresses that no phone in the room can reach. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|tun|utun|tap|wg|tailscale|zt)|virtual|vmware|wsl/i;
const PRIVATE = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;

/** Asked anew for each link, because a laptop may join the venue's network after the server has started. */
export function lanAddress({ listInterfaces = networkInterfaces }: NetworkOptions): string | undefined {
  const candidates = Object.entries(listInterfaces()).flatMap(([name, addresses = []]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({
        address,
        rank: (VIRTUAL.test(name) ? 2 : 0) + (PRIVATE.test(address) ? 0 : 1),
      })),
  );
  return candidates.sort((a, b) => a.rank - b.rank)[0]?.address;
}

export function publicOrigin({ publicUrl }: NetworkOptions): string | undefined {
  if (!publicUrl) return undefined;
  const url = URL.canParse(publicUrl) ? new URL(publicUrl) : undefined;
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url.origin;
  throw new SetupError('PUBLIC_URL is an address without a path, such as https://slam.example.org.');
}

export function listenHost(options: NetworkOptions): string {
  const { lan, host = lan ? '0.0.0.0' : '127.0.0.1' } = options;
  if (lan || /^(127\.|::1$)/.test(host) || publicOrigin(options)?.startsWith('https:')) return host;
  throw new SetupError(
    `Listening on ${host} needs an https PUBLIC_URL, or --lan for a network that you trust.`,
  );
}
