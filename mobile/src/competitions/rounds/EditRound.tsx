import { findRound, parseInput, roundPatch, whyRoundStays, type Round } from '@slam/rules';
import { useState } from 'react';

import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useCall, useShow, useShowPart } from '@/src/api/useShow';
import { Editor } from '@/src/competitions/Editor';
import { MissingRecord } from '@/src/competitions/MissingRecord';
import { RoundNameField } from '@/src/competitions/rounds/RoundNameField';
import { CutSettings, TimeSettings, TypeSetting } from '@/src/competitions/rounds/RoundSettings';
import { valuesOf } from '@/src/competitions/rounds/roundValues';
import { RunningOrder } from '@/src/competitions/rounds/RunningOrder';
import { hubOf } from '@/src/competitions/routes';
import { Section } from '@/src/components/Section';
import { Stepper } from '@/src/components/Stepper';
import { useForm } from '@/src/hooks/useForm';
import { useLastKnown } from '@/src/hooks/useLastKnown';

export function EditRound({ roundId }: { roundId: string }) {
  const round = useLastKnown(useShowPart((show) => findRound(show, roundId)));
  return round ? <RoundEditor round={round} /> : <MissingRecord what="round" />;
}

function RoundEditor({ round }: { round: Round }) {
  const show = useShow();
  const call = useCall();
  const saved = valuesOf(round);
  const form = useForm(saved);

  // A late poet who is added on another device joins an order that is being edited here, or Save would drop them.
  const [known, setKnown] = useState(saved.participantIds);
  const late = saved.participantIds.filter((id) => !known.includes(id));
  if (late.length > 0) {
    setKnown(saved.participantIds);
    if (form.edits.participantIds)
      form.set({ participantIds: [...new Set([...form.values.participantIds, ...late])] });
  }

  return (
    <Editor
      title="Edit round"
      backTo={hubOf(round.competitionId)}
      banner={<ConnectionBanner />}
      form={form}
      save={() => call('updateRound', round.id, parseInput(roundPatch, form.edits))}
      deletion={{
        label: 'Delete round',
        name: round.name,
        consequence: 'Its performers stay in the list of participants.',
        obstacle: whyRoundStays(show, round),
        run: () => call('deleteRound', round.id, {}),
      }}
    >
      <RoundNameField form={form} />
      <TypeSetting form={form} round={round} />
      <CutSettings form={form} round={round} parentRoundId={round.parentRoundId} />
      <RunningOrder form={form} round={round} parent={findRound(show, round.parentRoundId)} />
      <TimeSettings form={form} />
      {show.rounds.length > 1 && (
        <Section error={form.errors.position}>
          <Stepper
            title="Position in the evening"
            value={form.values.position}
            min={1}
            max={show.rounds.length}
            onChange={(position) => form.set({ position })}
          />
        </Section>
      )}
    </Editor>
  );
}
