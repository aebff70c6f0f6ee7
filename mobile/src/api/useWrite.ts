import { Refusal } from '@slam/rules';
import { useRef, useState } from 'react';

import { useNotice } from '@/src/components/Notices';
import { haptics } from '@/src/theme/haptics';

/** Return true if the refusal is dealt with, for example beside a field, so that no notice shows. */
type RefusalHandler = (refusal: Refusal) => boolean | Promise<boolean>;

/** Runs one write at a time and shows its refusal. `run` resolves to whether the work went through. */
export function useWrite() {
  const notify = useNotice();
  const [busy, setBusy] = useState(false);
  // State comes a render too late to stop a double tap.
  const running = useRef(false);

  async function run(work: () => Promise<unknown>, onRefusal?: RefusalHandler): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    let refusal: Refusal;
    try {
      await work();
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal = error;
    } finally {
      running.current = false;
      setBusy(false);
    }
    haptics.refusal();
    if (!(await onRefusal?.(refusal))) notify(refusal.message);
    return false;
  }

  return { run, busy };
}
