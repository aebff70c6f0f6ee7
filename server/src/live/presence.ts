import { randomUUID } from 'node:crypto';

import { sum } from '@slam/rules';

import type { Notice } from '../db/database';

/** In calls of `beat`. */
const SILENT_UNTIL_GONE = 4;

type Counts = Map<string, number>;

/**
 * How many projectors each competition has, over all processes. Each process announces its own counts and
 * a heartbeat, so that those of a crashed one fall away and nothing is left in the database.
 */
export function createPresence(send: (notice: Notice) => void, onChange: (competitionId: string) => void) {
  const self = randomUUID();
  const own: Counts = new Map();
  const peers = new Map<string, { counts: Counts; silence: number }>();

  function store(counts: Counts, competitionId: string, count: number) {
    if (count > 0) counts.set(competitionId, count);
    else counts.delete(competitionId);
    onChange(competitionId);
  }

  function forget(from: string) {
    const counts = peers.get(from)?.counts;
    peers.delete(from);
    for (const competitionId of counts?.keys() ?? []) onChange(competitionId);
  }

  function announceAll() {
    send({ kind: 'alive', from: self });
    for (const [competitionId, count] of own) send({ kind: 'projectors', from: self, competitionId, count });
  }

  function hello() {
    for (const from of [...peers.keys()]) forget(from);
    send({ kind: 'hello', from: self });
    announceAll();
  }

  return {
    hello,

    count: (competitionId: string) =>
      sum([own, ...[...peers.values()].map(({ counts }) => counts)].map((of) => of.get(competitionId) ?? 0)),

    set(competitionId: string, count: number) {
      if (count === (own.get(competitionId) ?? 0)) return;
      store(own, competitionId, count);
      send({ kind: 'projectors', from: self, competitionId, count });
    },

    receive(notice: Extract<Notice, { from: string }>) {
      const { from } = notice;
      if (from === self) return;
      if (notice.kind === 'hello') {
        forget(from);
        announceAll();
      }
      const peer = peers.get(from) ?? { counts: new Map(), silence: 0 };
      peers.set(from, { ...peer, silence: 0 });
      if (notice.kind === 'projectors') store(peer.counts, notice.competitionId, notice.count);
    },

    beat() {
      send({ kind: 'alive', from: self });
      // A silent peer may only have stalled, and then answers the hello with its counts.
      if ([...peers.values()].filter((peer) => ++peer.silence >= SILENT_UNTIL_GONE).length > 0) hello();
    },
  };
}
