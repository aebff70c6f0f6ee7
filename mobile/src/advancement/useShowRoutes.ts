import { useLiveShow } from '@/src/api/useShow';
import { hubOf, liveControlOf } from '@/src/competitions/routes';

/** The screens of this competition that guests can reach too. */
export function useShowRoutes() {
  const { competitionId } = useLiveShow();
  const base = hubOf(competitionId);
  return {
    live: liveControlOf(competitionId),
    advancement: (roundId: string) => `${base}/advancement/${roundId}` as const,
    applause: (roundId: string) => `${base}/applause/${roundId}` as const,
    tie: (tieGroupId: string) => `${base}/ties/${tieGroupId}` as const,
    score: (performanceId: string) => `${base}/score/${performanceId}` as const,
    followUp: (parentRoundId: string) => `${base}/rounds/new?parentRoundId=${parentRoundId}` as const,
  };
}
