import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for all renders that calls the latest `handler`, so that a memoized child need not redraw. */
export function useStableHandler<Argument>(handler: (argument: Argument) => unknown) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((argument: Argument) => void latest.current(argument), []);
}
