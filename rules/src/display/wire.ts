import type { DisplayState } from '../records';
import type { ErrorBody } from '../refusal';
import type { Frame } from './frame';

export const SUBPROTOCOL = 'slam.v1';

/** After one of these the same token will never get in again. Any other close is worth a retry. */
export const CLOSE_CODES = { sessionEnded: 4401, competitionGone: 4404 } as const;

export type DisplayStateMessage = {
  type: 'display:state';
  display: DisplayState;
  /** The server's clock. */
  now: number;
  /** For projectors only. */
  frame?: Frame;
};

export type ServerMessage =
  | DisplayStateMessage
  | { type: 'display:ack'; id: string | number; error?: ErrorBody }
  | { type: 'data:changed'; revision: number }
  /** For controllers only, on joining and when the number changes. */
  | { type: 'presence'; projectors: number }
  | { type: 'pong'; t: number; now: number }
  /** For a refused message that had no id to acknowledge. */
  | { type: 'error'; error: ErrorBody };
