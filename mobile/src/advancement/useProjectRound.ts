import { Refusal, type Round } from '@slam/rules';

import { useLiveShow, useShowPart } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { haptics } from '@/src/theme/haptics';

/** Whether the projector shows this round's standings, and the one tap that puts them there. */
export function useProjectRound(round: Round, view: 'interim' | 'final') {
  const { setDisplay } = useLiveShow();
  const { run, busy } = useWrite();
  const projected = useShowPart(({ display }) => display.view === view && display.roundId === round.id);
  const project = () =>
    run(async () => {
      haptics.selection();
      const error = await setDisplay({ patch: { view, roundId: round.id } });
      if (error) throw new Refusal(409, error);
    });
  return { projected, project, busy };
}
