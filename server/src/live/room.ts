import { dataChanged, frameOf, type DisplayStateMessage, type Show } from '@slam/rules';

import { encode, type Connection } from './connection';

export type Audience = 'projectors' | 'controllers';

function stateFor(audience: Audience, show: Show): Buffer {
  const message: DisplayStateMessage = { type: 'display:state', display: show.display, now: Date.now() };
  if (audience === 'controllers') return encode(message);
  return encode({ ...message, display: { ...show.display, undo: null }, frame: frameOf(show) });
}

/** The sockets that this process holds for one competition. */
export class Room {
  /** With those still being checked, so that no change or revocation slips by while they are. */
  readonly connections = new Set<Connection>();
  readonly projectors = new Set<Connection>();
  readonly controllers = new Set<Connection>();
  /** The newest state that was sent. */
  show: Show | undefined;
  private projectorCount = 0;

  constructor(readonly id: string) {}

  private broadcast(audience: Audience, build: () => Buffer): void {
    if (this[audience].size === 0) return;
    const encoded = build();
    for (const connection of this[audience]) connection.send(encoded);
  }

  /** Returns the newest state, which `show` is not if it was read just before a change. */
  publish(show: Show): Show {
    const before = this.show;
    const { revision } = show.display;
    if (before && revision <= before.display.revision) return before;
    this.show = show;
    this.broadcast('projectors', () => stateFor('projectors', show));
    this.broadcast('controllers', () => stateFor('controllers', show));
    if (before && dataChanged(before, show)) {
      this.broadcast('controllers', () => encode({ type: 'data:changed', revision }));
    }
    return show;
  }

  admit(connection: Connection, audience: Audience, show: Show): void {
    connection.send(stateFor(audience, this.publish(show)));
    if (audience === 'controllers') connection.send(this.presence());
    this[audience].add(connection);
  }

  remove(connection: Connection): void {
    for (const members of [this.connections, this.projectors, this.controllers]) members.delete(connection);
  }

  setProjectorCount(count: number): void {
    if (count === this.projectorCount) return;
    this.projectorCount = count;
    this.broadcast('controllers', () => this.presence());
  }

  private presence(): Buffer {
    return encode({ type: 'presence', projectors: this.projectorCount });
  }
}
