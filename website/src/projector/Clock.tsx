import { formatClock, msUntilNextSecond, remainingSec, type Timer } from '@slam/rules';
import { useLayoutEffect, useState } from 'preact/hooks';

type Props = { timer: Timer; serverNow: () => number };

/** Wakes once a second and redraws nothing but itself. Each face is worked out from the time, never counted. */
export function Clock({ timer, serverNow }: Props) {
  const [, setTicks] = useState(0);
  const now = serverNow();
  const remaining = remainingSec(timer, now);

  useLayoutEffect(() => {
    const wait = msUntilNextSecond(timer, now);
    if (wait === null) return;
    const redraw = () => setTicks((ticks) => ticks + 1);
    const tick = setTimeout(redraw, wait);
    document.addEventListener('visibilitychange', redraw);
    return () => {
      clearTimeout(tick);
      document.removeEventListener('visibilitychange', redraw);
    };
  });

  return (
    <div class={remaining < 0 ? 'clock overtime' : 'clock'} role="timer" aria-label="Time remaining">
      {formatClock(remaining)}
    </div>
  );
}
