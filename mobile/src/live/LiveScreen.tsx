import { goLiveTarget, hasResults, unscoredPerformances } from '@slam/rules';
import { useRouter } from 'expo-router';

import { useEndRound } from '@/src/advancement/useEndRound';
import { useIsOffline, useLiveShow, useShowPart } from '@/src/api/useShow';
import { RoundButton } from '@/src/components/RoundButton';
import { Screen } from '@/src/components/Screen';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useIsWide } from '@/src/hooks/useIsWide';
import { LiveControls } from '@/src/live/LiveControls';
import { useShowMenu } from '@/src/live/useShowMenu';
import { useStayAwake } from '@/src/live/useStayAwake';

/** Shows the round that the evening has reached, so every device follows the others. */
export function LiveScreen() {
  const router = useRouter();
  const { competitionId, role } = useLiveShow();
  const round = useShowPart((show) => goLiveTarget(show)?.round);
  const competitionName = useShowPart((show) => show.competition.name);
  const offline = useIsOffline();
  const goBack = useGoBack(`/competitions/${competitionId}`);
  const openMenu = useShowMenu();
  const { endRound, busy } = useEndRound();
  const underWay = round?.status === 'pending' ? hasResults(round) : round?.status === 'running';
  useStayAwake();

  return (
    <Screen
      title={round?.name ?? competitionName}
      scroll={false}
      fullWidth={useIsWide()}
      left={
        <>
          {(role === 'organizer' || router.canGoBack()) && (
            <RoundButton label="Back" icon="back" onPress={goBack} />
          )}
          <RoundButton label="Rounds" icon="list" onPress={openMenu} />
        </>
      }
      right={
        round && (
          <RoundButton
            label="End round"
            due={hasResults(round) && unscoredPerformances(round).length === 0}
            disabled={!underWay || offline || busy}
            onPress={() => endRound(round.id)}
          />
        )
      }
    >
      <LiveControls round={round} />
    </Screen>
  );
}
