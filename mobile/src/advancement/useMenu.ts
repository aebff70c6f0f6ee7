import type { ButtonKind } from '@/src/components/Button';
import { useDialogs } from '@/src/components/dialogs/Dialogs';

export type MenuItem = { label: string; kind?: ButtonKind; disabled?: boolean; onPress: () => unknown };

/** Returns a function that offers the items and runs the chosen one. */
export function useMenu() {
  const { choose } = useDialogs();
  return async (heading: { title: string; message?: string }, items: (MenuItem | false | undefined)[]) => {
    const options = items.flatMap((item) => (item ? { ...item, value: item } : []));
    await (await choose({ ...heading, options }))?.onPress();
  };
}
