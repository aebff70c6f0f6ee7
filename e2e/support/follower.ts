import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { openChannel, type ChannelOptions, type ChannelStatus } from '@slam/channel';
import type { DisplayStateMessage } from '@slam/rules';
import NodeSocket from 'ws';

import type { LinkSession } from './api';

export type Follower = ReturnType<typeof follow>;
type Listeners = Partial<Pick<ChannelOptions, 'onState' | 'onDataChanged'>>;

function openSocket(url: string, token: string) {
  const socket = new NodeSocket(url, { headers: { authorization: `Bearer ${token}` } });
  // Unlike a browser's, this socket throws an error that nobody listens to. The channel acts on the close.
  socket.on('error', () => socket.terminate());
  return socket as unknown as WebSocket;
}

/** The socket client of app and projector without a screen, remembering what it was told last. */
export function follow(serverUrl: string, session: LinkSession, listeners: Listeners = {}) {
  const told: { status: ChannelStatus; state?: DisplayStateMessage } = { status: 'connecting' };
  const channel = openChannel({
    serverUrl,
    ...session,
    openSocket,
    onStatus: (status) => (told.status = status),
    onState(message, baseline) {
      told.state = message;
      listeners.onState?.(message, baseline);
    },
    onDataChanged: listeners.onDataChanged,
  });
  return Object.assign(told, channel);
}

/** Repeats a check until it passes and says how long that took. Past the limit, throws its last failure. */
export async function eventually(check: () => unknown, withinMs = 20_000): Promise<number> {
  const startedAt = performance.now();
  for (;;) {
    try {
      await check();
      return performance.now() - startedAt;
    } catch (error) {
      if (performance.now() - startedAt > withinMs) throw error;
      await sleep(10);
    }
  }
}

export function becomes(follower: Follower, status: ChannelStatus, withinMs?: number) {
  return eventually(() => assert.equal(follower.status, status), withinMs);
}
