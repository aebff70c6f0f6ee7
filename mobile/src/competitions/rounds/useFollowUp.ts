import {
  followUpName,
  followUpPrefill,
  participantsWith,
  preparedRound,
  presetOrder,
  type OrderPreset,
  type Round,
} from '@slam/rules';
import { useState } from 'react';

import { useShow } from '@/src/api/useShow';
import type { RoundValues } from '@/src/competitions/rounds/roundValues';
import { useForm, type Form } from '@/src/hooks/useForm';

const except = (ids: string[], others: string[]) => ids.filter((id) => !others.includes(id));

/** The follow-up's form. Its line-up never changes by itself: a change in the results waits for `acceptChange`. */
export function useFollowUp(parent: Round) {
  const show = useShow();
  const [prefill] = useState(() => followUpPrefill(show, parent));
  const [advancingIds, setAdvancingIds] = useState(prefill.advancingIds);
  const [chosen, setChosen] = useState({ preset: 'bestLast' as OrderPreset, order: prefill.participantIds });
  const [renamed, setRenamed] = useState(() => preparedRound(show, parent) !== undefined);
  const plain = useForm<RoundValues>({ ...prefill, position: parent.position + 1, calibrationIds: [] });
  const { participantIds, calibrationIds } = plain.values;

  const form: Form<RoundValues> = {
    ...plain,
    set(changes) {
      if (changes.name !== undefined) setRenamed(true);
      if (renamed || changes.advanceCount === undefined) plain.set(changes);
      else plain.set({ ...changes, name: followUpName(show, parent, changes.advanceCount) });
    },
  };

  function arrange(preset: OrderPreset, lineup = participantIds) {
    const opening = calibrationIds.filter((id) => lineup.includes(id));
    const order = presetOrder(parent, except(lineup, opening), preset);
    setChosen({ preset, order });
    form.set({ participantIds: [...opening, ...order], calibrationIds: opening });
  }

  const competing = except(participantIds, calibrationIds);
  const preset =
    competing.join() === chosen.order.filter((id) => competing.includes(id)).join() ? chosen.preset : null;

  const advancing = participantsWith(parent, 'advances');
  const undecided = participantsWith(parent, 'undecided');
  const movesIn = except(advancing, advancingIds);
  const movesOut = except(advancingIds, [...advancing, ...undecided]);
  const change =
    movesIn.length + movesOut.length + undecided.length > 0 ? { movesIn, movesOut, undecided } : null;

  function acceptChange() {
    const lineup = [...except(movesIn, participantIds), ...except(participantIds, movesOut)];
    setAdvancingIds(advancing);
    if (preset && preset !== 'random') arrange(preset, lineup);
    else form.set({ participantIds: lineup, calibrationIds: except(calibrationIds, movesOut) });
  }

  return { form, advancingIds, preset, arrange, change, acceptChange };
}
