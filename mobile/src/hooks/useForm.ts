import type { FieldMessages, Refusal } from '@slam/rules';
import { useState } from 'react';

import { useWrite } from '@/src/api/useWrite';

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;

/**
 * Keeps only what the user changed, over `base`. The other fields follow what another device does
 * meanwhile, and sending `edits` alone never writes an old value over it.
 */
export function useForm<Values extends object>(base: Values) {
  const [touched, setTouched] = useState<Partial<Values>>({});
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const { run, busy } = useWrite();
  const edits = Object.fromEntries(
    Object.entries(touched).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(base[field as keyof Values]),
    ),
  ) as Partial<Values>;
  const errors: Partial<FieldMessages> = refusal?.body.fields ?? {};

  return {
    values: { ...base, ...touched },
    edits,
    dirty: Object.keys(edits).length > 0,
    /** Why the last submit failed, until the next change. */
    refusal,
    errors,
    busy,
    set(changes: Partial<Values>) {
      setTouched((before) => ({ ...before, ...changes }));
      setRefusal(null);
    },
    /** Resolves to whether `work` went through. A `Refusal` that it throws is kept for the screen to show. */
    submit(work: () => Promise<unknown>) {
      setRefusal(null);
      return run(work, (refused) => {
        setRefusal(refused);
        return true;
      });
    },
  };
}
