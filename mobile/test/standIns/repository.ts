import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { competitionInput, found, newShow, parseInput, perform } from '@slam/rules';

import { ACCOUNT } from './account';

const contextOf = (role) => ({ role, now: Date.now(), newId: randomUUID });

function idsIn({ competition, participants, rounds }) {
  const inRounds = rounds.flatMap((round) => [round, ...round.performances, ...round.tieGroups]);
  return [competition, ...participants, ...inRounds].map(({ id }) => id);
}

/** Shows in memory, changed by the same endpoints as on the server. Emits `change` with a show before and after. */
export function createRepository() {
  const shows = new Map();
  const events = new EventEmitter();
  /** The show that holds the record with this id. */
  const show = (id) =>
    found(
      [...shows.values()].find((candidate) => idsIn(candidate).includes(id)),
      'record',
    );

  return {
    events,
    show,
    competitions: () => [...shows.values()].map(({ competition }) => competition),

    create(input) {
      const created = newShow(parseInput(competitionInput, input), ACCOUNT.user.id, contextOf('organizer'));
      shows.set(created.competition.id, created);
      return created.competition;
    },

    remove(id) {
      shows.delete(id);
      events.emit('remove', id);
    },

    call(name, id, input = {}, role = 'organizer') {
      const before = show(id);
      const { show: after, answer } = perform(before, name, id, input, contextOf(role));
      shows.set(after.competition.id, after);
      if (after !== before) events.emit('change', before, after);
      return answer;
    },
  };
}
