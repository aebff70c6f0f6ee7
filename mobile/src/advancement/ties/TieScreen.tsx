import { findTieGroup, getRound, type TieGroup } from '@slam/rules';
import { useState } from 'react';

import { DecidedTie } from '@/src/advancement/ties/DecidedTie';
import { isOvertaken, type TieDraft } from '@/src/advancement/ties/draft';
import { OpenTie } from '@/src/advancement/ties/OpenTie';
import { TieSheet } from '@/src/advancement/ties/TieSheet';
import { useShowRoutes } from '@/src/advancement/useShowRoutes';
import { useShow } from '@/src/api/useShow';
import { EmptyState } from '@/src/components/States';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useGoBack } from '@/src/hooks/useGoBack';

type Props = { tieGroupId: string };

export function TieScreen({ tieGroupId }: Props) {
  const show = useShow();
  const routes = useShowRoutes();
  const [draft, setDraft] = useState<TieDraft | null>(null);
  const tie = findTieGroup(show, tieGroupId);
  const close = useGoBack(tie ? routes.advancement(tie.roundId) : routes.live);
  const gone = !tie || getRound(show, tie.roundId).status !== 'ended';
  const release = useDiscardGuard(!gone && draft !== null && draft.votes.length + draft.order.length > 0);

  function onDecided({ status }: TieGroup) {
    setDraft(null);
    if (status === 'open') return;
    release();
    close();
  }

  if (gone) {
    return (
      <TieSheet>
        <EmptyState
          icon="tie"
          title="Nothing to decide"
          message="This tie is gone: a score was corrected, someone withdrew, or the round was reopened."
          action={{ label: 'Go back', onPress: close }}
        />
      </TieSheet>
    );
  }
  const question = draft && isOvertaken(draft.base, tie) ? draft.base : tie;
  if (question.status === 'resolved') return <DecidedTie show={show} tie={tie} />;
  return <OpenTie show={show} tie={question} draft={draft} onChange={setDraft} onDecided={onDecided} />;
}
