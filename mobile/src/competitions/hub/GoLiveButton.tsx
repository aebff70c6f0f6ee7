import { goLiveTarget } from '@slam/rules';
import { useRouter } from 'expo-router';

import { useIsOffline, useLatestShow, useLiveShow, useShowPart } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { liveControlOf } from '@/src/competitions/routes';
import { Button } from '@/src/components/Button';

export function GoLiveButton() {
  const router = useRouter();
  const { call, competitionId } = useLiveShow();
  const latestShow = useLatestShow();
  const offline = useIsOffline();
  const hasRounds = useShowPart((show) => show.rounds.length > 0);
  const missing = useShowPart((show) =>
    show.participants.length > 0 ? 'a round' : 'participants and a round',
  );
  const { run, busy } = useWrite();

  async function goLive() {
    const show = latestShow();
    const target = goLiveTarget(show);
    if (!target) return;
    const { step, round } = target;
    const underWay = show.competition.status !== 'finished';
    // An empty or out-of-date round stays pending, and Live control says what it needs.
    if (underWay && step === 'start' && !offline && !round.outOfDate && round.performances.length > 0) {
      if (!(await run(() => call('startRound', round.id, {})))) return;
    }
    router.navigate(liveControlOf(competitionId));
    if (underWay && step === 'advancement')
      router.navigate(`/competitions/${competitionId}/advancement/${round.id}`);
  }

  return (
    <Button
      label="Go Live"
      icon="play"
      busy={busy}
      disabledReason={hasRounds ? null : `Add ${missing} first.`}
      onPress={goLive}
    />
  );
}
