import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { DisplayState, Show } from '@slam/rules';

export type Counts = ReturnType<typeof noCounts>;
export type Ledger = ReturnType<typeof openLedger>;

export function noCounts() {
  return {
    evenings: 0,
    kills: 0,
    linkFaults: 0,
    acknowledgedWrites: 0,
    repeatedWrites: 0,
    acknowledgedCommands: 0,
    scoreConflicts: 0,
    tiesResolved: 0,
  };
}

/** A projector is not told what Undo would restore. */
export function asProjected(display: DisplayState): DisplayState {
  return { ...display, undo: null };
}

/** All that the server has promised any device in one evening, kept apart from the server to hold it to that. */
export function openLedger(counts: Counts) {
  const displays = new Map<number, DisplayState>();
  const locks = new Map<string, number[][]>();
  const faults: string[] = [];
  let newestRevision = 0;

  return {
    counts,
    newestRevision: () => newestRevision,
    fault: (description: string) => faults.push(description),

    /** A lost write would free its revision for another one. */
    sawDisplay(state: DisplayState) {
      const display = asProjected(state);
      const earlier = displays.get(display.revision) ?? display;
      if (!isDeepStrictEqual(earlier, display)) faults.push(`Revision ${display.revision} was used twice.`);
      displays.set(display.revision, display);
      newestRevision = Math.max(newestRevision, display.revision);
    },

    locked(performanceId: string, scoreVersion: number, marksTenths: number[]) {
      const versions = locks.get(performanceId) ?? [];
      const earlier = versions[scoreVersion - 1] ?? marksTenths;
      assert.deepEqual(marksTenths, earlier, 'Two different locks were acknowledged as one version.');
      versions[scoreVersion - 1] = marksTenths;
      locks.set(performanceId, versions);
    },

    /** Each score has one version for each acknowledged lock, and the marks of the last. */
    audit(show: Show) {
      assert.deepEqual(faults, []);
      const performances = show.rounds.flatMap((round) => round.performances);
      assert.deepEqual(performances.map(({ id }) => id).sort(), [...locks.keys()].sort());
      for (const { id, scoreVersion, marksTenths } of performances) {
        const versions = locks.get(id) ?? [];
        assert.equal(scoreVersion, versions.filter(Boolean).length, 'A lock was lost, or applied twice.');
        assert.deepEqual(marksTenths, versions.at(-1), 'The last acknowledged marks were lost.');
      }
    },
  };
}
