import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that keeps its identity and calls the newest `callback`, for handlers of memoized children. */
export function useStableCallback<Args extends unknown[]>(
  callback: ((...args: Args) => unknown) | undefined,
) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => void latest.current?.(...args), []);
}
