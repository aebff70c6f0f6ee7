import { CLOSE_CODES, type ServerMessage } from '@slam/rules';
import type { WebSocket } from 'ws';

/** A reader this far behind is cut off. It loses nothing, since a new socket starts with the whole state. */
const LARGEST_BACKLOG_BYTES = 1024 * 1024;
/** In calls of `checkPulse`. */
const SILENT_UNTIL_PING = 2;
const SILENT_UNTIL_DEAD = 5;
const AS_TEXT = { binary: false };

export const CLOSE = { ...CLOSE_CODES, stopping: 1001, tryAgain: 1013 } as const;

export function encode(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** One socket, with the session that it claims. */
export class Connection {
  private silence = 0;

  constructor(
    readonly socket: WebSocket,
    readonly tokenHash: string,
  ) {
    const heard = () => (this.silence = 0);
    socket.on('message', heard).on('pong', heard);
  }

  get open(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  get keepsUp(): boolean {
    return this.socket.bufferedAmount <= LARGEST_BACKLOG_BYTES;
  }

  send(encoded: Buffer): void {
    if (!this.keepsUp) this.socket.terminate();
    else if (this.open) this.socket.send(encoded, AS_TEXT);
  }

  close(reason: keyof typeof CLOSE): void {
    this.socket.close(CLOSE[reason], reason);
  }

  /** A browser answers protocol pings even where it has put the page's own timers to sleep. */
  checkPulse(): void {
    this.silence += 1;
    if (this.silence >= SILENT_UNTIL_DEAD || !this.keepsUp) this.socket.terminate();
    else if (this.silence >= SILENT_UNTIL_PING) this.socket.ping();
  }
}
