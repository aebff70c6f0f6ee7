import type { Show, TieGroup } from '@slam/rules';

import { TieRows } from '@/src/advancement/ties/TieRows';
import { TieSheet } from '@/src/advancement/ties/TieSheet';
import { useReopenTie } from '@/src/advancement/ties/useReopenTie';
import { methodsUsed, tieOutcome } from '@/src/advancement/ties/words';
import { useIsOffline } from '@/src/api/useShow';
import { Button } from '@/src/components/Button';

type Props = { show: Show; tie: TieGroup };

export function DecidedTie({ show, tie }: Props) {
  const offline = useIsOffline();
  const { reopenTie, busy } = useReopenTie();
  return (
    <TieSheet
      tie={tie}
      footer={
        <Button
          kind="destructive"
          label="Reopen tie"
          busy={busy}
          disabled={offline}
          onPress={() => reopenTie(tie)}
        />
      }
    >
      <TieRows title={`Resolved · ${methodsUsed(tie)}`} note={tieOutcome(show, tie)} show={show} tie={tie} />
    </TieSheet>
  );
}
