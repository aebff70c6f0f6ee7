import type { DisplayPatch } from '@slam/rules';
import { useCallback, useState } from 'react';

import { useDisplay, useLiveShow, useLiveState } from '@/src/api/useShow';
import { useNotice } from '@/src/components/Notices';
import { intentOf } from '@/src/live/intent';
import { haptics } from '@/src/theme/haptics';

export type Remote = ReturnType<typeof useRemote>;

/** The projector's remote: `display` is what the server has confirmed, `intent` adds what is under way. */
export function useRemote() {
  const live = useLiveShow();
  const notify = useNotice();
  const display = useDisplay();
  const online = useLiveState(({ status }) => status === 'online');
  const [pending, setPending] = useState<DisplayPatch[]>([]);

  const send = useCallback(
    async (patch: DisplayPatch, forPerformanceId?: string | null) => {
      const answer = live.setDisplay({ patch, forPerformanceId });
      if (patch.timer) haptics.impact();
      else haptics.selection();
      setPending((patches) => [...patches, patch]);
      const refusal = await answer;
      setPending((patches) => patches.filter((other) => other !== patch));
      if (!refusal) return;
      haptics.refusal();
      // The banner says so already, and a notice would cover it.
      if (refusal.code !== 'offline') notify(refusal.message);
    },
    [live, notify],
  );

  const project = useCallback((performanceId: string) => send({ view: 'performer', performanceId }), [send]);

  return { display, intent: intentOf(display, pending), disabled: !online, send, project };
}
