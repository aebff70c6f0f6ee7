import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Keypad } from '@slam/rules';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Marks that are on this device only. */
export type Draft = {
  /** Kept here so that the marks can still be named if the performer is deleted. */
  stageName: string;
  keypad: Keypad;
  /** Null follows the round's overtime rule. */
  deductionTenths: number | null;
  /** The timer at the first key, if it was still running: by then the poem was over. */
  runningMs: number | null;
  baseVersion: number;
  /** After Lock a draft is `waiting` until the server has stored it or turned it down. */
  state: 'typing' | 'waiting' | 'conflict' | 'refused';
  refusal?: string;
};

type Drafts = {
  /** By performance id. */
  drafts: Partial<Record<string, Draft>>;
  save: (performanceId: string, draft: Draft) => void;
  remove: (performanceId: string) => void;
};

export type DraftStore = ReturnType<typeof createDraftStore>;

/** Stored by competition and not by session, so signing in again or a new control link finds them. */
export function createDraftStore(competitionId: string, onStorageError: () => void) {
  const storage = createJSONStorage(() => ({
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value).catch(onStorageError),
    removeItem: (key) => AsyncStorage.removeItem(key),
  }));
  return createStore<Drafts>()(
    persist(
      (set) => ({
        drafts: {},
        save: (id, draft) => set(({ drafts }) => ({ drafts: { ...drafts, [id]: draft } })),
        remove: (id) => set(({ drafts: { [id]: _removed, ...drafts } }) => ({ drafts })),
      }),
      { name: `slam.drafts.${competitionId}`, version: 1, storage, skipHydration: true },
    ),
  );
}
