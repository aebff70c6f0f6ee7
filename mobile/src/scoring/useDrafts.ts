import { findPerformance } from '@slam/rules';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useLatestShow } from '@/src/api/useShow';
import type { Draft, DraftStore } from '@/src/scoring/drafts';
import type { Outbox } from '@/src/scoring/outbox';

export const DraftsContext = createContext<{ store: DraftStore; outbox: Outbox } | null>(null);

export function useDrafts() {
  const drafts = use(DraftsContext);
  if (!drafts) throw new Error('This screen needs a DraftsProvider above it');
  return drafts;
}

export function useDraft(performanceId: string): Draft | undefined {
  return useStore(useDrafts().store, ({ drafts }) => drafts[performanceId]);
}

/** Does not redraw on each key. */
export function useDraftState(performanceId: string): Draft['state'] | undefined {
  return useStore(useDrafts().store, ({ drafts }) => drafts[performanceId]?.state);
}

/** Scores that were locked on this device and do not count yet. `roundId` is missing for a deleted performer. */
export function useUnsentLocks() {
  const latestShow = useLatestShow();
  const unsent = useStore(
    useDrafts().store,
    useShallow(({ drafts }) =>
      Object.fromEntries(Object.entries(drafts).filter(([, draft]) => draft?.state !== 'typing')),
    ),
  );
  return Object.entries(unsent).flatMap(([performanceId, draft]) =>
    draft ? { ...draft, performanceId, roundId: findPerformance(latestShow(), performanceId)?.roundId } : [],
  );
}
