import { lineupEffects, preview, Refusal, type EndpointName, type InputOf, type Show } from '@slam/rules';

import { consequences } from '@/src/advancement/consequences';
import { useLatestShow } from '@/src/api/useShow';
import { useDialogs } from '@/src/components/dialogs/Dialogs';

/**
 * Returns a function to await before a call: it says who would move in or out of a follow-up and which
 * ties would reopen, and resolves to whether to go on. A call without such effects asks nothing.
 */
export function useConfirmLineupEffects() {
  const latestShow = useLatestShow();
  const { confirm } = useDialogs();
  return async <Name extends EndpointName>(
    name: Name,
    id: string,
    input: InputOf<Name>,
    confirmLabel = 'Continue',
  ): Promise<boolean> => {
    const before = latestShow();
    let after: Show;
    try {
      after = preview(before, name, id, input);
    } catch (error) {
      // The server will refuse it too, and its answer is the one that the caller handles.
      if (error instanceof Refusal) return true;
      throw error;
    }
    const sentences = consequences(before, after);
    if (sentences.length === 0) return true;
    const title =
      lineupEffects(before, after).length > 0 ? 'This changes who advances' : 'This reopens a tie';
    return confirm({ title, message: sentences.join('\n'), confirmLabel });
  };
}
