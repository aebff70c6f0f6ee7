import { useEffect, useState } from 'preact/hooks';

/** The whole seconds left, and a function that starts a new count. It reads the clock, so late ticks do no harm. */
export function useCountdown() {
  const [{ endsAt, leftMs }, setCount] = useState({ endsAt: 0, leftMs: 0 });

  useEffect(() => {
    if (leftMs <= 0) return;
    const tick = setTimeout(() => setCount({ endsAt, leftMs: endsAt - Date.now() }), leftMs % 1000 || 1000);
    return () => clearTimeout(tick);
  }, [endsAt, leftMs]);

  const start = (seconds: number) =>
    setCount({ endsAt: Date.now() + seconds * 1000, leftMs: seconds * 1000 });
  return [Math.ceil(leftMs / 1000), start] as const;
}
