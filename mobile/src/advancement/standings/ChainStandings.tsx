import { finalStandings, getRound, groupBy, stageNames, type Round, type Show } from '@slam/rules';

import { StandingsList } from '@/src/advancement/standings/StandingsList';
import { WinnerCard } from '@/src/advancement/standings/WinnerCard';

type Props = { show: Show; last: Round };

/** Totals of different rounds do not compare, so each performer is listed under the furthest round reached. */
export function ChainStandings({ show, last }: Props) {
  const { rows, winnerIds } = finalStandings(show, last);
  return (
    <>
      {winnerIds.length > 0 && <WinnerCard names={winnerIds.map(stageNames(show))} />}
      {[...groupBy(rows, ({ roundId }) => roundId)].map(([roundId, reached]) => {
        const round = getRound(show, roundId);
        return (
          <StandingsList
            key={roundId}
            namesGroups
            title={round.name}
            show={show}
            round={round}
            rows={reached}
          />
        );
      })}
    </>
  );
}
