import {
  blockingTies,
  getRound,
  LIMITS,
  listInWords,
  participantsWith,
  preview,
  stageNames,
  type Round,
  type Show,
} from '@slam/rules';
import { useState } from 'react';

import { consequences } from '@/src/advancement/consequences';
import { Button } from '@/src/components/Button';
import { CancelButton } from '@/src/components/dialogs/ChoiceDialog';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { Stepper } from '@/src/components/Stepper';
import { Text } from '@/src/components/Text';
import { useCall, useIsOffline } from '@/src/api/useShow';
import { useWrite } from '@/src/api/useWrite';

type Props = { show: Show; round: Round; onClose: () => void };

function effectOf(show: Show, roundId: string, advanceCount: number): string {
  const after = preview(show, 'updateRound', roundId, { advanceCount });
  const round = getRound(after, roundId);
  const names = (ids: string[]) => listInWords(ids.map(stageNames(show)));
  const advancing = participantsWith(round, 'advances');
  return [
    advanceCount === 0 && 'Nobody advances, so this round decides the winner.',
    advancing.length > 0 && `Advancing: ${names(advancing)}.`,
    blockingTies(round).length > 0 && `Undecided: ${names(participantsWith(round, 'undecided'))}.`,
    ...consequences(show, after),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Nothing is sent before Save, so stepping past a number cannot upset a decided tie. */
export function AdvanceCountDialog({ show, round, onClose }: Props) {
  const call = useCall();
  const offline = useIsOffline();
  const { run, busy } = useWrite();
  const [advanceCount, setAdvanceCount] = useState(round.advanceCount);
  async function save() {
    if (await run(() => call('updateRound', round.id, { advanceCount }))) onClose();
  }
  return (
    <Dialog title="Number who advance" onDismiss={onClose}>
      <Stepper
        title={round.groups.length > 0 ? 'Places per group' : 'Places'}
        value={advanceCount}
        min={0}
        max={LIMITS.participants}
        onChange={setAdvanceCount}
      />
      <Text aria-live="polite" variant="footnote" color="secondary" center style={{ minHeight: 76 }}>
        {effectOf(show, round.id, advanceCount)}
      </Text>
      <Button label="Save" busy={busy} disabled={offline} onPress={save} />
      <CancelButton label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
