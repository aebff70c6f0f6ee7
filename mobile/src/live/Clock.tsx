import { formatClock, msUntilNextSecond, remainingSec, type Timer } from '@slam/rules';
import { useCallback, useSyncExternalStore } from 'react';

import { useLiveShow } from '@/src/api/useShow';
import { Text } from '@/src/components/Text';

/** Counts by the server's time and redraws nothing but itself, once a second. */
export function Clock({ timer }: { timer: Timer }) {
  const { now } = useLiveShow();
  const onEachSecond = useCallback(
    (redraw: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      function tick() {
        redraw();
        const wait = msUntilNextSecond(timer, now());
        if (wait !== null) timeout = setTimeout(tick, wait);
      }
      tick();
      return () => clearTimeout(timeout);
    },
    [timer, now],
  );
  const seconds = useSyncExternalStore(onEachSecond, () => remainingSec(timer, now()));
  return (
    <Text
      role="timer"
      variant="clock"
      color={seconds < 0 ? 'danger' : 'text'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={{ lineHeight: 60 }}
    >
      {formatClock(seconds)}
    </Text>
  );
}
