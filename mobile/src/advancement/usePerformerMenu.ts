import { findPerformance, getRound, hasResult, stageNames, type Entry } from '@slam/rules';

import { useConfirmLineupEffects } from '@/src/advancement/useConfirmLineupEffects';
import { useMenu, type MenuItem } from '@/src/advancement/useMenu';
import { useCall, useIsOffline, useLatestShow } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';

const EXPLANATIONS: Record<Entry, string> = {
  competing: 'A withdrawn or calibration poet keeps any score, but gets no place and does not advance.',
  calibration: 'Performs for calibration, and gets no place.',
  withdrawn: 'Withdrawn, and gets no place.',
};

/** Returns a function that opens a performer's menu, with the caller's own `items` on top. */
export function usePerformerMenu() {
  const latestShow = useLatestShow();
  const call = useCall();
  const offline = useIsOffline();
  const { run } = useWrite();
  const openMenu = useMenu();
  const confirmEffects = useConfirmLineupEffects();

  return async (performanceId: string, items: (MenuItem | false | undefined)[] = []) => {
    const show = latestShow();
    const performance = findPerformance(show, performanceId);
    if (!performance) return;
    const ranked = getRound(show, performance.roundId).type !== 'unscored';
    const mark = (entry: Entry, label: string) =>
      entry !== performance.entry && {
        label,
        kind: entry === 'withdrawn' ? ('destructive' as const) : undefined,
        disabled: offline,
        onPress: () =>
          run(async () => {
            if (await confirmEffects('setEntry', performanceId, { entry }, label))
              await call('setEntry', performanceId, { entry });
          }),
      };
    await openMenu(
      {
        title: stageNames(show)(performance.participantId),
        message: ranked ? EXPLANATIONS[performance.entry] : undefined,
      },
      [
        ...items,
        mark('competing', 'Put back in'),
        ranked && mark('calibration', 'Mark as calibration poet'),
        mark('withdrawn', hasResult(performance) ? 'Withdraw' : 'Withdraw (no-show or left)'),
      ],
    );
  };
}
