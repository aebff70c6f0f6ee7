import { parseInput, roundInput } from '@slam/rules';
import { useState } from 'react';

import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { newId } from '@/src/api/newId';
import { useLatestShow, useLiveShow, useShowPart } from '@/src/api/useShow';
import { Editor } from '@/src/competitions/Editor';
import { RoundNameField } from '@/src/competitions/rounds/RoundNameField';
import { CutSettings, TimeSettings, TypeSetting } from '@/src/competitions/rounds/RoundSettings';
import { newRoundValues } from '@/src/competitions/rounds/roundValues';
import { RunningOrder } from '@/src/competitions/rounds/RunningOrder';
import { hubOf } from '@/src/competitions/routes';
import { useForm } from '@/src/hooks/useForm';

export function NewRound() {
  const { call, competitionId } = useLiveShow();
  const latestShow = useLatestShow();
  const [id] = useState(newId);
  const [blank] = useState(() => newRoundValues(latestShow()));
  const followsCut = useShowPart(({ rounds }) => Boolean(rounds.at(-1)?.advanceCount));
  const form = useForm(blank);
  return (
    <Editor
      title="New round"
      backTo={hubOf(competitionId)}
      banner={<ConnectionBanner />}
      form={form}
      save={() => call('addRound', competitionId, parseInput(roundInput, { ...form.values, id }))}
    >
      <RoundNameField form={form} />
      <TypeSetting form={form} />
      <CutSettings form={form} />
      <RunningOrder
        form={form}
        emptyNote={
          followsCut ? 'Left empty, it is filled with those who advance from the round before.' : undefined
        }
      />
      <TimeSettings form={form} />
    </Editor>
  );
}
