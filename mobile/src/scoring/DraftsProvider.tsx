import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useOtherTabs } from '@/src/api/useOtherTabs';
import { useLiveShow } from '@/src/api/useShow';
import { useNotice } from '@/src/components/Notices';
import { createDraftStore } from '@/src/scoring/drafts';
import { createOutbox } from '@/src/scoring/outbox';
import { DraftsContext } from '@/src/scoring/useDrafts';

/** Keeps one competition's score drafts, and sends waiting Locks whichever of its screens is open. */
export function DraftsProvider({ children }: { children: ReactNode }) {
  const live = useLiveShow();
  const router = useRouter();
  const notify = useNotice();
  const [restored, setRestored] = useState(false);
  const [drafts] = useState(() => {
    const store = createDraftStore(live.competitionId, () =>
      notify('This device could not store the marks. Keep the app open until they are locked.'),
    );
    return { store, outbox: createOutbox(live, store) };
  });
  useOtherTabs(drafts.store);

  useEffect(() => {
    void Promise.resolve(drafts.store.persist.rehydrate()).then(() => setRestored(true));
  }, [drafts]);

  useEffect(() => {
    if (!restored) return;
    return drafts.outbox.start((id, { stageName, refusal }) => {
      const review = () => router.navigate(`/competitions/${live.competitionId}/score/${id}`);
      notify(`The score for ${stageName} was not locked. ${refusal}`, {
        action: { label: 'Review', onPress: review },
      });
    });
  }, [restored, drafts, live, notify, router]);

  return restored ? <DraftsContext value={drafts}>{children}</DraftsContext> : null;
}
