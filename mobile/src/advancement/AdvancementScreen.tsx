import { finalStandings, findRound, followUpOf, isLastRound, type Round, type Show } from '@slam/rules';
import { useState } from 'react';

import { AdvanceCountDialog } from '@/src/advancement/AdvanceCountDialog';
import { MissingRound } from '@/src/advancement/MissingRound';
import { NextStep } from '@/src/advancement/NextStep';
import { RoundActions } from '@/src/advancement/RoundActions';
import { RoundResults } from '@/src/advancement/RoundResults';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useShow } from '@/src/api/useShow';
import { Screen } from '@/src/components/Screen';

type Props = { roundId: string };

function headingOf(show: Show, round: Round): { title: string; subtitle?: string } {
  const { name, status } = show.competition;
  const finished = status === 'finished' ? `${name} is finished.` : undefined;
  if (round.type === 'unscored')
    return { title: round.name, subtitle: finished ?? (round.status === 'ended' ? 'Ended' : undefined) };
  if (round.status === 'pending') return { title: 'Standings', subtitle: 'This round has not started.' };
  if (round.status === 'running')
    return { title: 'Standings', subtitle: 'Nothing is decided before End round.' };
  if (!isLastRound(round)) return { title: 'Advancement' };
  return {
    title: 'Final standings',
    subtitle: finalStandings(show, round).provisional ? 'Provisional' : finished,
  };
}

export function AdvancementScreen({ roundId }: Props) {
  const show = useShow();
  const routes = useShowRoutes();
  const [counting, setCounting] = useState(false);
  const changeCount = () => setCounting(true);
  const round = findRound(show, roundId);
  if (!round)
    return <MissingRound title="Advancement" message="This round does not exist, or was deleted." />;
  return (
    <Screen
      key={`${round.id} ${round.status}`}
      large
      {...headingOf(show, round)}
      backTo={routes.live}
      banner={<ConnectionBanner />}
      right={<RoundActions show={show} round={round} onChangeCount={changeCount} />}
      footer={<NextStep show={show} round={round} />}
    >
      <RoundResults show={show} round={round} onChangeCount={changeCount} />
      {counting && !followUpOf(show, round) && (
        <AdvanceCountDialog show={show} round={round} onClose={() => setCounting(false)} />
      )}
    </Screen>
  );
}
