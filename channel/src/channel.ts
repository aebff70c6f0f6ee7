import {
  CLOSE_CODES,
  SUBPROTOCOL,
  type ClientMessage,
  type DisplayInput,
  type DisplayStateMessage,
  type ErrorBody,
  type ServerMessage,
} from '@slam/rules';

import { createServerClock } from './clock';
import { whenReachable } from './reachable';

/** Together these notice a silently dead socket within 4.5 s. */
const PING_EVERY_MS = 2000;
const ANSWER_WITHIN_MS = 2500;
/** A slow link needs longer for a handshake, so each one that runs out of time doubles the next one's. */
const LONGEST_HANDSHAKE_MS = 10_000;

const OFFLINE: ErrorBody = { code: 'offline', message: 'Offline – changes not sent' };

/** `sessionEnded` and `competitionGone` are final. */
export type ChannelStatus = 'connecting' | 'online' | 'offline' | keyof typeof CLOSE_CODES;

export type ChannelOptions = {
  /** An origin, such as https://slam.example.org. */
  serverUrl: string;
  competitionId: string;
  token: string;
  /** The status starts as `connecting`, and is `online` after the first state of each socket. */
  onStatus: (status: ChannelStatus) => void;
  /** Gets only newer revisions, except that a socket's first state is the `baseline` whatever its revision. */
  onState: (message: DisplayStateMessage, baseline: boolean) => void;
  onDataChanged?: (revision: number) => void;
  onPresence?: (projectors: number) => void;
  /** For platforms that can send the token as a header. */
  openSocket?: (url: string, token: string) => WebSocket;
};

export type Channel = ReturnType<typeof openChannel>;

function openWithSubprotocols(url: string, token: string): WebSocket {
  return new WebSocket(url, [SUBPROTOCOL, `bearer.${token}`]);
}

/** Follows one competition until it is closed, reconnecting as often as it takes. */
export function openChannel(options: ChannelOptions) {
  const { serverUrl, competitionId, token, openSocket = openWithSubprotocols } = options;
  const clock = createServerClock();
  const awaitingAck = new Map<string | number, (error: ErrorBody | null) => void>();
  let status: ChannelStatus | 'closed' = 'connecting';
  let socket: WebSocket | undefined;
  let revision = 0;
  let commandCount = 0;
  let handshakeMs = ANSWER_WITHIN_MS;
  let openedAt = 0;
  let deadline: ReturnType<typeof setTimeout> | undefined;
  let heartbeat: ReturnType<typeof setInterval> | undefined;
  let stopProbing: (() => void) | undefined;

  function report(next: ChannelStatus) {
    if (next === status) return;
    status = next;
    options.onStatus(next);
  }

  function hangUp() {
    clearTimeout(deadline);
    clearInterval(heartbeat);
    stopProbing?.();
    deadline = stopProbing = undefined;
    if (socket) socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
    awaitingAck.forEach((answer) => answer(OFFLINE));
    awaitingAck.clear();
  }

  function retry() {
    hangUp();
    stopProbing = whenReachable(serverUrl, connect);
    report('offline');
  }

  function send(message: ClientMessage) {
    socket?.send(JSON.stringify(message));
    deadline ??= setTimeout(retry, ANSWER_WITHIN_MS);
  }

  function ping() {
    send({ type: 'ping', t: Date.now() });
  }

  function receiveState(message: DisplayStateMessage) {
    const baseline = status !== 'online';
    if (!baseline && message.display.revision <= revision) return;
    revision = message.display.revision;
    if (baseline) {
      clock.observe(message.now, openedAt);
      handshakeMs = ANSWER_WITHIN_MS;
      heartbeat = setInterval(ping, PING_EVERY_MS);
      ping();
    }
    options.onState(message, baseline);
    if (socket) report('online');
  }

  function receive(message: ServerMessage) {
    // Only an answer shows that both directions work.
    if (
      message.type === 'pong' ||
      message.type === 'display:ack' ||
      (message.type === 'display:state' && status !== 'online')
    ) {
      clearTimeout(deadline);
      deadline = undefined;
    }
    switch (message.type) {
      case 'display:state':
        return receiveState(message);
      case 'display:ack':
        awaitingAck.get(message.id)?.(message.error ?? null);
        return void awaitingAck.delete(message.id);
      case 'data:changed':
        return options.onDataChanged?.(message.revision);
      case 'presence':
        return options.onPresence?.(message.projectors);
      case 'pong':
        return clock.observe(message.now, message.t);
      case 'error':
        return console.warn(message.error.message);
    }
  }

  function connect() {
    stopProbing = undefined;
    openedAt = Date.now();
    socket = openSocket(`${serverUrl.replace(/^http/, 'ws')}/competitions/${competitionId}/live`, token);
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as ServerMessage);
    socket.onclose = ({ code }) => {
      if (code !== CLOSE_CODES.sessionEnded && code !== CLOSE_CODES.competitionGone) return retry();
      hangUp();
      report(code === CLOSE_CODES.sessionEnded ? 'sessionEnded' : 'competitionGone');
    };
    deadline = setTimeout(() => {
      handshakeMs = Math.min(handshakeMs * 2, LONGEST_HANDSHAKE_MS);
      retry();
    }, handshakeMs);
  }

  connect();

  return {
    /** The server's time, also while offline. */
    now: clock.now,

    /** Resolves to null once the change is stored, or to why it was not. Nothing is ever queued. */
    setDisplay(input: DisplayInput): Promise<ErrorBody | null> {
      if (status !== 'online') return Promise.resolve(OFFLINE);
      const id = ++commandCount;
      return new Promise((resolve) => {
        awaitingAck.set(id, resolve);
        // A stalled link delivers what it held once it recovers, long after this was reported as not sent.
        send({ type: 'display:set', id, ...input, expiresAt: clock.now() + ANSWER_WITHIN_MS });
      });
    },

    /** After a spell in the background the socket may be dead without a sign, so this starts a new one. */
    resync() {
      if (status !== 'online' && status !== 'offline') return;
      hangUp();
      connect();
      if (status === 'online') report('connecting');
    },

    /** On a hint that the network changed: checks now instead of at the next heartbeat. */
    check() {
      if (status === 'online') ping();
    },

    close() {
      status = 'closed';
      hangUp();
    },
  };
}
