import { createRepository } from './repository';
import { createLinks, createRest } from './rest';
import { createSockets } from './sockets';

/** Puts an empty in-memory server behind `fetch` and `WebSocket`. Its `call` acts as another device would. */
export function startServer() {
  const network = { online: true, projectors: 1, requests: [] };
  const repository = createRepository();
  const links = createLinks();
  const sockets = createSockets(repository, network);
  global.fetch = createRest(repository, links, network);
  global.WebSocket = sockets.WebSocket;
  const { call, show } = repository;

  return {
    ...repository,
    links,
    requests: network.requests,
    dropSockets: sockets.dropAll,

    /** For sockets that open from now on. */
    setProjectors(count) {
      network.projectors = count;
    },

    setOnline(online) {
      network.online = online;
      if (!online) sockets.dropAll(1006);
    },

    /**
     * "Spring Slam" with five jurors and strikes, and "Round 1" with every poet in it. `totals` (points,
     * in running order) are locked; `status` is where the round is left.
     */
    seed({
      poets = ['Ada', 'Bo', 'Cy', 'Di'],
      totals = [],
      status = 'running',
      competition = {},
      round = {},
    } = {}) {
      const { id } = repository.create({
        name: 'Spring Slam',
        date: '2027-03-20',
        jurySize: 5,
        strikeScoring: true,
        ...competition,
      });
      const participantIds = poets.map(
        (poet) => call('addParticipant', id, typeof poet === 'string' ? { stageName: poet } : poet).id,
      );
      const { id: roundId, performances } = call('addRound', id, {
        name: 'Round 1',
        type: 'jury',
        advanceCount: 0,
        participantIds,
        ...round,
      });
      const performanceIds = performances.map((performance) => performance.id);
      const lock = (index, total) => {
        const baseVersion = show(id).rounds[0].performances[index].scoreVersion;
        const even = Math.floor((total * 10) / 3);
        call('lockScore', performanceIds[index], {
          marksTenths: [0, even, even, Math.round(total * 10) - 2 * even, 100],
          baseVersion,
        });
      };
      if (status !== 'pending') call('startRound', roundId);
      totals.forEach((total, index) => lock(index, total));
      if (status === 'ended') call('endRound', roundId, { confirmUnscored: true });
      return { id, roundId, participantIds, performanceIds, lock, path: `/competitions/${id}` };
    },
  };
}
