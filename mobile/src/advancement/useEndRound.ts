import { getRound, unscoredPerformances } from '@slam/rules';
import { useRouter } from 'expo-router';

import { looseEnds } from '@/src/advancement/looseEnds';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useCall, useLatestShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { useDialogs } from '@/src/components/dialogs/Dialogs';
import { useUnsentLocks } from '@/src/scoring/useDrafts';

/** `endRound` asks only if something is unfinished, and leads to Advancement. */
export function useEndRound() {
  const router = useRouter();
  const routes = useShowRoutes();
  const latestShow = useLatestShow();
  const call = useCall();
  const { confirm } = useDialogs();
  const unsentIds = useUnsentLocks().map(({ performanceId }) => performanceId);
  const { run, busy } = useWrite();

  const endRound = (roundId: string) =>
    run(async () => {
      const show = latestShow();
      const round = getRound(show, roundId);
      const message = looseEnds(show, round, unsentIds).join('\n\n');
      const question = {
        title: `End ${round.name}?`,
        message,
        confirmLabel: 'End anyway',
        destructive: true,
      };
      if (message && !(await confirm(question))) return;
      // Results can be entered without ever calling a performer, which is what starts a round.
      if (round.status === 'pending') await call('startRound', roundId, {});
      await call('endRound', roundId, { confirmUnscored: unscoredPerformances(round).length > 0 });
      router.navigate(routes.advancement(roundId));
    });

  return { endRound, busy };
}
