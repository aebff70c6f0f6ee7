import { followUpObstacle, followUpOf, type Round, type Show } from '@slam/rules';
import { useRouter } from 'expo-router';

import { Finale } from '@/src/advancement/Finale';
import { useEndRound } from '@/src/advancement/useEndRound';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useIsOffline } from '@/src/api/useShow';
import { Button } from '@/src/components/Button';

type Props = { show: Show; round: Round };

/** The pinned button: what the evening needs next from this round. */
export function NextStep({ show, round }: Props) {
  const router = useRouter();
  const routes = useShowRoutes();
  const offline = useIsOffline();
  const { endRound, busy } = useEndRound();
  const followUp = followUpOf(show, round);
  const toLiveControl = () => router.dismissTo(routes.live);

  if (round.status === 'pending') return <Button label="Go to Live control" onPress={toLiveControl} />;
  if (round.status === 'running')
    return <Button label="End round" busy={busy} disabled={offline} onPress={() => endRound(round.id)} />;
  if (followUp) {
    const toItsStandings = () => router.setParams({ roundId: followUp.id });
    return (
      <Button
        label={`Go to ${followUp.name}`}
        onPress={followUp.status === 'ended' ? toItsStandings : toLiveControl}
      />
    );
  }
  if (round.advanceCount === 0) return <Finale show={show} round={round} />;
  return (
    <Button
      label="Create follow-up round"
      disabled={offline}
      disabledReason={followUpObstacle(show, round)?.message}
      onPress={() => router.push(routes.followUp(round.id))}
    />
  );
}
