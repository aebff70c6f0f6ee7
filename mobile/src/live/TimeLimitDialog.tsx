import { formatClock, LIMITS } from '@slam/rules';
import { useState } from 'react';

import { Button } from '@/src/components/Button';
import { CancelButton } from '@/src/components/dialogs/ChoiceDialog';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { Pills } from '@/src/components/Pills';
import { Stepper } from '@/src/components/Stepper';

const STEP_SEC = 10;
const PRESETS = [60, 120, 180, 300, 360].map((value) => ({ value, label: formatClock(value) }));

type Props = { limitSec: number; onAnswer: (limitSec: number | null) => void };

export function TimeLimitDialog({ limitSec, onAnswer }: Props) {
  const [seconds, setSeconds] = useState(limitSec);
  const cancel = () => onAnswer(null);
  return (
    <Dialog title="Time limit" message="For every performer of this round." onDismiss={cancel}>
      <Pills label="Usual limits" options={PRESETS} value={seconds} onChange={setSeconds} />
      <Stepper
        title="Limit"
        value={seconds}
        min={STEP_SEC}
        max={LIMITS.timeLimitSec}
        step={STEP_SEC}
        format={formatClock}
        onChange={setSeconds}
      />
      <Button label="Set limit" onPress={() => onAnswer(seconds)} />
      <CancelButton label="Cancel" onPress={cancel} />
    </Dialog>
  );
}
