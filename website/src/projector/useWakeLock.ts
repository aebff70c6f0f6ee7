import { useEffect, useState } from 'preact/hooks';

/** Keeps the screen on, and says whether that works: browsers refuse on plain HTTP and on a low battery. */
export function useWakeLock(): boolean {
  const [granted, setGranted] = useState('wakeLock' in navigator);

  useEffect(() => {
    if (!('wakeLock' in navigator)) return;
    let lock: Promise<WakeLockSentinel | null> | undefined;
    // The browser drops the lock whenever the tab is hidden.
    function acquire() {
      if (document.hidden) return;
      lock = navigator.wakeLock.request().catch(() => null);
      void lock.then((held) => setGranted(held !== null));
    }
    acquire();
    document.addEventListener('visibilitychange', acquire);
    return () => {
      document.removeEventListener('visibilitychange', acquire);
      void lock?.then((held) => held?.release());
    };
  }, []);

  return granted;
}
