import { completeMarks, Refusal, type LockInput } from '@slam/rules';

import type { LiveShow } from '@/src/api/liveShow';
import { isTemporary } from '@/src/api/request';
import type { Draft, DraftStore } from '@/src/scoring/drafts';

const RETRY_MS = 2000;

export type LockOutcome = 'locked' | Exclude<Draft['state'], 'typing'>;
export type Outbox = ReturnType<typeof createOutbox>;

export function lockInputOf({ keypad, baseVersion, deductionTenths }: Draft): LockInput {
  return { marksTenths: completeMarks(keypad) ?? [], baseVersion, deductionTenths: deductionTenths ?? 0 };
}

/** Sends Locks until the server answers. The same marks sent twice lock once, so a repeat is always safe. */
export function createOutbox(live: Pick<LiveShow, 'store' | 'call'>, store: DraftStore) {
  const { save, remove } = store.getState();
  const draftOf = (id: string) => store.getState().drafts[id];
  const isOnline = () => live.store.getState().status === 'online';
  const underWay = new Set<string>();

  async function send(id: string, sent: Draft): Promise<LockOutcome> {
    try {
      const { scoreVersion } = await live.call('lockScore', id, lockInputOf(sent));
      const draft = draftOf(id);
      if (draft === sent) remove(id);
      // Edited meanwhile: that is a correction of these marks, not a conflict with them.
      else if (draft?.baseVersion === sent.baseVersion) save(id, { ...draft, baseVersion: scoreVersion });
      return 'locked';
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (isTemporary(error) || error.status === 401 || draftOf(id) !== sent) return 'waiting';
      const state = error.body.code === 'score_conflict' ? 'conflict' : 'refused';
      save(id, { ...sent, state, refusal: error.message });
      return state;
    }
  }

  /** Stops waiting for an answer when the connection goes, since the request may hang for seconds more. */
  function attempt(id: string, draft: Draft): Promise<LockOutcome> {
    if (!isOnline()) return Promise.resolve('waiting');
    underWay.add(id);
    let stopWatching: () => void;
    return new Promise<LockOutcome>((resolve, reject) => {
      stopWatching = live.store.subscribe(() => isOnline() || resolve('waiting'));
      send(id, draft).then(resolve, reject);
    }).finally(() => {
      stopWatching();
      underWay.delete(id);
    });
  }

  return {
    lock(id: string, draft: Draft): Promise<LockOutcome> {
      const waiting: Draft = { ...draft, state: 'waiting', refusal: undefined };
      save(id, waiting);
      return attempt(id, waiting);
    },

    /** Sends what waits, now and on each reconnect. Returns a function that stops it. */
    start(onTurnedDown: (id: string, draft: Draft) => void): () => void {
      function flush() {
        Object.entries(store.getState().drafts).forEach(async ([id, draft]) => {
          if (draft?.state !== 'waiting' || underWay.has(id)) return;
          await attempt(id, draft);
          const answered = draftOf(id);
          if (answered?.refusal) onTurnedDown(id, answered);
        });
      }
      flush();
      const retries = setInterval(flush, RETRY_MS);
      const stopWatching = live.store.subscribe((now, before) => now.status !== before.status && flush());
      return () => {
        clearInterval(retries);
        stopWatching();
      };
    },
  };
}
