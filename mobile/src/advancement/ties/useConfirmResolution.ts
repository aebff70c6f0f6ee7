import { findTieGroup, getTieGroup, type ResolutionInput, type Show, type TieGroup } from '@slam/rules';

import { isOvertaken, previewResolution } from '@/src/advancement/ties/draft';
import { excessOfSharing, methodsUsed, tieOutcome } from '@/src/advancement/ties/words';
import { useKeepOrReplace } from '@/src/advancement/useKeepOrReplace';
import { useCall, useLatestShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';
import { useDialogs } from '@/src/components/dialogs/Dialogs';
import { haptics } from '@/src/theme/haptics';

const resultOf = (show: Show, tie: TieGroup) => `${methodsUsed(tie)}. ${tieOutcome(show, tie)}`;

/** Sends a method's result for the tie as the host saw it. `onDecided` gets the tie as it stands afterwards. */
export function useConfirmResolution(onDecided: (tie: TieGroup) => void) {
  const latestShow = useLatestShow();
  const call = useCall();
  const { confirm } = useDialogs();
  const keepOrReplace = useKeepOrReplace();
  const { run, busy } = useWrite();

  async function send(seen: TieGroup, input: ResolutionInput, baseVersion: number): Promise<void> {
    await run(
      async () => {
        const decided = await call('resolveTie', seen.id, { ...input, baseVersion });
        haptics.success();
        onDecided(decided);
      },
      ({ body }) => body.code === 'tie_conflict' && settleConflict(seen, input),
    );
  }

  async function settleConflict(seen: TieGroup, input: ResolutionInput): Promise<boolean> {
    const show = latestShow();
    const current = findTieGroup(show, seen.id);
    const { after } = previewResolution(show, seen, input);
    if (!current || !isOvertaken(seen, current) || !after) return false;
    const choice = await keepOrReplace({
      title: 'Decided on another device',
      theirs: resultOf(show, current),
      yours: resultOf(after, getTieGroup(after, seen.id)),
    });
    if (choice === 'keep') onDecided(current);
    if (choice === 'replace') await send(seen, input, current.version);
    return true;
  }

  async function confirmResolution(seen: TieGroup, input: ResolutionInput, after: Show) {
    const agreed =
      !input.exceedAdvanceCount ||
      (await confirm({
        title: excessOfSharing(after, seen),
        message: tieOutcome(after, getTieGroup(after, seen.id)),
        confirmLabel: 'Advance them all',
      }));
    if (agreed) await send(seen, input, seen.version);
  }

  return { confirmResolution, busy };
}
