import type { ApplauseOrderInput } from '../api/inputs';
import type { Performance, Round, Show } from '../records';
import { conflict } from '../refusal';
import { amend, amendRound, sameMembers } from '../show/edit';
import { getRound } from '../show/lookup';

function withPlaces(show: Show, round: Round, performances: Performance[]): Show {
  return amendRound(show, round.id, { performances, applauseVersion: round.applauseVersion + 1 });
}

export function saveApplauseOrder(
  show: Show,
  roundId: string,
  { order, baseVersion }: ApplauseOrderInput,
): Show {
  const round = getRound(show, roundId);
  if (round.type !== 'applause')
    throw conflict('not_an_applause_round', `${round.name} is not ranked by applause.`);

  const groupName = round.performances.find(({ id }) => id === order[0])?.groupName;
  const scope = [
    round.performances,
    round.performances.filter((other) => other.groupName === groupName),
  ].find((candidates) =>
    sameMembers(
      order,
      candidates.flatMap(({ id, entry }) => (entry === 'competing' ? id : [])),
    ),
  );
  if (!scope || order.length === 0) {
    throw conflict(
      'lineup_changed',
      `The order has to name exactly those who compete in ${round.name}. Check it and save again.`,
    );
  }

  const performances = round.performances.map((performance) =>
    scope.includes(performance)
      ? amend(performance, { applausePlace: order.indexOf(performance.id) + 1 || null })
      : performance,
  );
  if (amend(round, { performances }) === round) return show;
  if (baseVersion !== round.applauseVersion)
    throw conflict('applause_conflict', 'Another device saved a different order.');
  return withPlaces(show, round, performances);
}

export function clearApplauseOrder(show: Show, roundId: string): Show {
  const round = getRound(show, roundId);
  const performances = round.performances.map((performance) => amend(performance, { applausePlace: null }));
  return amend(round, { performances }) === round ? show : withPlaces(show, round, performances);
}
