import { useDialogs } from '@/src/components/dialogs/Dialogs';

/** Returns a function that shows another device's result beside this one's. It resolves to null if dismissed. */
export function useKeepOrReplace() {
  const { choose } = useDialogs();
  return ({ title, theirs, yours }: { title: string; theirs: string; yours: string }) =>
    choose({
      title,
      message: `Saved: ${theirs}\n\nYours: ${yours}`,
      options: [
        { value: 'keep', label: 'Keep', kind: 'primary' },
        { value: 'replace', label: 'Replace with yours', kind: 'destructive' },
      ],
    });
}
