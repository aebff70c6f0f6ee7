import {
  hasResults,
  listInWords,
  stageNames,
  unscoredPerformances,
  type Performance,
  type Round,
  type Show,
} from '@slam/rules';

/** What the host should know before a round ends. `waitingIds` are performances whose Lock is not sent yet. */
export function looseEnds(show: Show, round: Round, waitingIds: readonly string[]): string[] {
  const nameOf = stageNames(show);
  const say = (performances: Performance[], sentence: (names: string) => string) =>
    performances.length === 0
      ? []
      : [sentence(listInWords(performances.map(({ participantId }) => nameOf(participantId))))];
  const isWaiting = ({ id }: Performance) => waitingIds.includes(id);
  const unscored = unscoredPerformances(round).filter((performance) => !isWaiting(performance));
  const lacking = round.type === 'jury' ? 'score' : 'applause place';
  return [
    ...say(unscored, (names) =>
      hasResults(round)
        ? `No ${lacking} yet for ${names}. Without one, a performer gets no place and does not advance.`
        : `Nobody has ${round.type === 'jury' ? 'a' : 'an'} ${lacking} yet, so nobody gets a place or advances.`,
    ),
    ...say(
      round.performances.filter((performance) => performance.correcting && !isWaiting(performance)),
      (names) => `A correction is open for ${names}. The locked score counts until the new one is locked.`,
    ),
    ...say(
      round.performances.filter(isWaiting),
      (names) => `The Lock for ${names} is still waiting on this phone. It does not count until it is sent.`,
    ),
  ];
}
