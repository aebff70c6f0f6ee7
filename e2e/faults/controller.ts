import { setTimeout as sleep } from 'node:timers/promises';

import { Refusal, type Show } from '@slam/rules';

import { apiFor, type Api, type LinkSession } from '../support/api';
import { follow } from '../support/follower';
import type { Ledger } from './ledger';

const REQUEST_TIMEOUT_MS = 1500;
const GIVE_UP_MS = 90_000;

export type Controller = ReturnType<typeof openController>;

function isTemporary(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status === 429 || error.status === 503;
}

/** A phone without a screen: it follows the show, and sends a request again until an answer comes. */
export function openController(url: string, session: LinkSession, ledger: Ledger) {
  const api = apiFor(url, session.token, REQUEST_TIMEOUT_MS);
  let show: Show | undefined;
  let wantedRevision = 0;
  let catchingUp: Promise<void> | undefined;
  let closed = false;

  async function insist<Answer>(request: () => Promise<Answer>, onRepeat?: () => void): Promise<Answer> {
    const giveUpAt = performance.now() + GIVE_UP_MS;
    for (let attempt = 1; ; attempt++) {
      try {
        return await request();
      } catch (error) {
        if (closed || !isTemporary(error) || performance.now() > giveUpAt) throw error;
        if (attempt === 1) onRepeat?.();
        await sleep(50);
      }
    }
  }

  const read = () => insist(() => api.call('getShow', session.competitionId));

  async function catchUp() {
    do {
      show = await read();
      ledger.sawDisplay(show.display);
    } while (show.display.revision < wantedRevision);
  }

  function refetch(revision: number) {
    wantedRevision = revision;
    catchingUp ??= catchUp()
      .catch((error) => void (closed || ledger.fault(`A phone could not read the show: ${error}`)))
      .finally(() => (catchingUp = undefined));
  }

  const follower = follow(url, session, {
    onState({ display }, baseline) {
      ledger.sawDisplay(display);
      if (baseline) refetch(display.revision);
    },
    onDataChanged: refetch,
  });

  const write: Api['call'] = async (name, id, input) => {
    const answer = await insist(
      () => api.call(name, id, input),
      () => ledger.counts.repeatedWrites++,
    );
    ledger.counts.acknowledgedWrites++;
    return answer;
  };

  return {
    follower,
    read,
    write,
    /** The show as this phone has it from the socket's notices alone. */
    onScreen: () => show && { ...show, display: follower.state?.display },
    close() {
      closed = true;
      follower.close();
    },
  };
}
