import { findPerformance, findRound } from '@slam/rules';

import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useShowPart } from '@/src/api/useShow';
import { Screen } from '@/src/components/Screen';
import { EmptyState } from '@/src/components/States';
import { ScoreForm } from '@/src/scoring/ScoreForm';
import { formatMarks } from '@/src/scoring/sheet';
import { useDraft, useDrafts } from '@/src/scoring/useDrafts';

type Props = { performanceId: string };

/** Stays on its performance, whatever is projected meanwhile. */
export function ScoreScreen({ performanceId }: Props) {
  const performance = useShowPart((show) => findPerformance(show, performanceId));
  const round = useShowPart((show) => findRound(show, performance?.roundId ?? null));
  return performance && round?.type === 'jury' ? (
    <ScoreForm key={performanceId} performance={performance} />
  ) : (
    <NothingToScore performanceId={performanceId} />
  );
}

/** Marks that were typed before the performer was removed stay readable until the host lets them go. */
function NothingToScore({ performanceId }: Props) {
  const draft = useDraft(performanceId);
  const { store } = useDrafts();
  const discard = { label: 'Discard these marks', onPress: () => store.getState().remove(performanceId) };
  return (
    <Screen sheet title={draft?.stageName ?? 'Score'} backTo={useShowRoutes().live}>
      <EmptyState
        icon="warning"
        title={draft && formatMarks(draft.keypad.marks)}
        message={`This performer is no longer in a jury round${draft ? ', so these marks do not count' : ''}.`}
        action={draft && discard}
      />
    </Screen>
  );
}
