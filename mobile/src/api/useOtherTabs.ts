import { useEffect } from 'react';
import { Platform } from 'react-native';

type Persisted = { persist: { getOptions: () => { name?: string }; rehydrate: () => unknown } };

/** Follows what other browser tabs store, so that this tab never writes an older copy over it. */
export function useOtherTabs({ persist }: Persisted) {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const follow = ({ key }: StorageEvent) => key === persist.getOptions().name && persist.rehydrate();
    addEventListener('storage', follow);
    return () => removeEventListener('storage', follow);
  }, [persist]);
}
