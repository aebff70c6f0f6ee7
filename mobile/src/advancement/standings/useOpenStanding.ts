import { getPerformance, getRound, type Standing } from '@slam/rules';
import { useRouter } from 'expo-router';

import { usePerformerMenu } from '@/src/advancement/usePerformerMenu';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useLatestShow } from '@/src/api/useShow';

/** A tap on a row leads to its score. An applause round has none, so it offers the order instead. */
export function useOpenStanding() {
  const router = useRouter();
  const routes = useShowRoutes();
  const latestShow = useLatestShow();
  const openPerformerMenu = usePerformerMenu();
  return ({ performanceId }: Standing) => {
    const show = latestShow();
    const round = getRound(show, getPerformance(show, performanceId).roundId);
    if (round.type === 'jury') return router.push(routes.score(performanceId));
    void openPerformerMenu(performanceId, [
      { label: 'Change applause order', onPress: () => router.push(routes.applause(round.id)) },
    ]);
  };
}
