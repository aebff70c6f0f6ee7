import {
  describeLineupChange,
  findTieGroup,
  lineupEffects,
  listInWords,
  performerNames,
  reopenedTies,
  type Show,
} from '@slam/rules';

/** What a change does beyond itself, one sentence for each follow-up and each decided tie that it upsets. */
export function consequences(before: Show, after: Show): string[] {
  const nameOf = performerNames(before);
  const lineups = lineupEffects(before, after).map(
    ({ round, change }) => `${round.name}: ${describeLineupChange(after, change)}`,
  );
  const ties = reopenedTies(before, after).map((tie) => {
    const { performanceIds } = findTieGroup(before, tie.id) ?? tie;
    return `The tie between ${listInWords(performanceIds.map(nameOf))} has to be decided again.`;
  });
  return [...lineups, ...ties];
}
