import type { Show } from '@slam/rules';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { LiveShow, LiveState } from '@/src/api/liveShow';

export const LiveShowContext = createContext<LiveShow | null>(null);

export function useLiveShow(): LiveShow {
  const live = use(LiveShowContext);
  if (!live) throw new Error('This screen needs a ShowGate above it');
  return live;
}

export function useLiveState<T>(select: (state: LiveState) => T): T {
  return useStore(useLiveShow().store, select);
}

function loaded({ show }: LiveState): Show {
  if (!show) throw new Error('ShowGate draws no screen before the show is read');
  return show;
}

/** Redraws only when the selected part changes. `select` must not build a new object. */
export function useShowPart<T>(select: (show: Show) => T): T {
  return useLiveState((state) => select(loaded(state)));
}

/** For handlers, which need the show as it is after an `await`. */
export function useLatestShow(): () => Show {
  const { store } = useLiveShow();
  return () => loaded(store.getState());
}

export const useShow = () => useLiveState(loaded);
export const useDisplay = () => useShowPart((show) => show.display);
export const useRole = () => useLiveShow().role;
export const useIsOffline = () => useLiveState(({ status }) => status === 'offline');

/** `call(name, id, input)` throws a `Refusal`, and resolves once the show reflects the write. */
export const useCall = () => useLiveShow().call;
