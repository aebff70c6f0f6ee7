import { setTimeout as sleep } from 'node:timers/promises';

import type { Api } from '../support/api';
import type { FaultyLink } from '../support/proxy';
import type { Random } from '../support/random';
import type { TestServer } from '../support/server';
import type { Ledger } from './ledger';

type Targets = { server: TestServer; links: FaultyLink[]; direct: Api; competitionId: string };

/** Spoils the links and kills the server at random moments, until the function that it returns is called. */
export function startMayhem(targets: Targets, ledger: Ledger, random: Random, maxKills: number) {
  const { server, links, direct, competitionId } = targets;
  const calm = new AbortController();

  /** False once it is time to stop. */
  const wait = (min: number, max: number) =>
    sleep(random.between(min, max), true, { signal: calm.signal }).catch(() => false);

  async function spoil(link: FaultyLink) {
    const delay = () => link.delay(random.between(10, 150));
    while (await wait(100, 1500)) {
      random.pick([delay, delay, link.cut, link.stall, link.blackOut])();
      ledger.counts.linkFaults++;
      // Some spells outlast the heartbeat's patience, and most do not.
      await wait(50, random.chance(0.15) ? 6000 : 700);
      link.restore();
    }
  }

  async function keepKilling() {
    while (ledger.counts.kills < maxKills && (await wait(100, 1500))) {
      await server.kill();
      const promised = ledger.newestRevision();
      await server.restart();
      ledger.counts.kills++;
      const { revision } = await direct.call('getDisplay', competitionId);
      if (revision < promised) ledger.fault(`Revision ${promised} was announced, but ${revision} survived.`);
    }
  }

  const running = Promise.all([keepKilling(), ...links.map(spoil)]).catch((error) =>
    ledger.fault(`${error}`),
  );
  return async () => {
    calm.abort();
    await running;
  };
}
