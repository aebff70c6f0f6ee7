import { formatTenths, lockInput, parseTenths, type Performance } from '@slam/rules';

import { usePerformerMenu } from '@/src/advancement/usePerformerMenu';
import { useIsOffline } from '@/src/api/useShow';
import { useDialogs } from '@/src/components/dialogs/Dialogs';
import { formatMarks } from '@/src/scoring/sheet';
import type { ScoreEntry } from '@/src/scoring/useScoreEntry';

export function useScoreMenu(performance: Performance, entry: ScoreEntry) {
  const { prompt, confirm } = useDialogs();
  const openPerformerMenu = usePerformerMenu();
  const offline = useIsOffline();
  const { marksTenths, correcting } = performance;
  const { deductionTenths, proposedTenths } = entry.sheet;

  async function askDeduction() {
    const read = (text: string) => lockInput.shape.deductionTenths.safeParse(parseTenths(text || '0')).data;
    const text = await prompt({
      title: 'Deduction',
      message: proposedTenths > 0 ? `The overtime rule gives ${formatTenths(proposedTenths)}.` : undefined,
      label: 'Points to deduct',
      inputMode: 'decimal',
      initialValue: formatTenths(deductionTenths),
      confirmLabel: 'Set deduction',
      validate: (typed) =>
        read(typed) === undefined ? 'Enter 0.0 to 99.9, with one decimal at most.' : null,
    });
    if (text !== null) entry.setDeduction(read(text) ?? 0);
  }

  async function askClear() {
    const message = `${formatMarks(marksTenths ?? [])} will no longer count. Use this for marks that were locked on the wrong performer.`;
    if (
      await confirm({ title: 'Clear this score?', message, confirmLabel: 'Clear score', destructive: true })
    )
      await entry.clear();
  }

  const open = () =>
    openPerformerMenu(performance.id, [
      entry.editable && { label: 'Deduction', onPress: askDeduction },
      (entry.hasDraft || correcting) && {
        label: marksTenths ? 'Discard correction' : 'Discard these marks',
        disabled: offline && !entry.hasDraft,
        onPress: entry.discard,
      },
      marksTenths !== null && {
        label: 'Clear score',
        kind: 'destructive',
        disabled: offline,
        onPress: askClear,
      },
    ]);

  return { open, askDeduction };
}
