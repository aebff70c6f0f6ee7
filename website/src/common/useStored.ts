import { useCallback, useState } from 'preact/hooks';

/** State that survives a reload. Null is nothing stored. */
export function useStored<Value>(key: string) {
  const [value, setValue] = useState<Value | null>(() => JSON.parse(localStorage.getItem(key) ?? 'null'));
  const store = useCallback(
    (next: Value | null) => {
      setValue(next);
      if (next === null) localStorage.removeItem(key);
      else localStorage.setItem(key, JSON.stringify(next));
    },
    [key],
  );
  return [value, store] as const;
}
