import {
  describeLineupChange,
  findRound,
  followUpObstacle,
  followUpOf,
  ORDER_PRESET_LABELS,
  parseInput,
  Refusal,
  roundInput,
  type OrderPreset,
  type Round,
} from '@slam/rules';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useLatestShow, useLiveShow, useShow, useShowPart } from '@/src/api/useShow';
import { Editor } from '@/src/competitions/Editor';
import { MissingRecord } from '@/src/competitions/MissingRecord';
import { RoundNameField } from '@/src/competitions/rounds/RoundNameField';
import { CutSettings, TimeSettings, TypeSetting } from '@/src/competitions/rounds/RoundSettings';
import { RunningOrder } from '@/src/competitions/rounds/RunningOrder';
import { useFollowUp } from '@/src/competitions/rounds/useFollowUp';
import { liveControlOf } from '@/src/competitions/routes';
import { Callout } from '@/src/components/Callout';
import { useNotice } from '@/src/components/Notices';
import { Pills } from '@/src/components/Pills';
import { haptics } from '@/src/theme/haptics';

const PRESETS = Object.entries({ ...ORDER_PRESET_LABELS, random: 'Random' }).map(([value, label]) => ({
  value: value as OrderPreset,
  label,
}));

export function FollowUpRound({ parentRoundId }: { parentRoundId: string }) {
  const parent = useShowPart((show) => findRound(show, parentRoundId));
  return parent ? <FollowUpEditor parent={parent} /> : <MissingRecord what="round" />;
}

function FollowUpEditor({ parent }: { parent: Round }) {
  const router = useRouter();
  const notify = useNotice();
  const show = useShow();
  const latestShow = useLatestShow();
  const { call, competitionId } = useLiveShow();
  const { form, advancingIds, preset, arrange, change, acceptChange } = useFollowUp(parent);
  const [saved, setSaved] = useState(false);

  async function save() {
    if (followUpOf(latestShow(), parent)) return;
    try {
      await call(
        'addRound',
        competitionId,
        parseInput(roundInput, { ...form.values, parentRoundId: parent.id, advancingIds }),
      );
      haptics.success();
    } catch (error) {
      if (!(error instanceof Refusal && error.body.code === 'follow_up_exists')) throw error;
      notify(`Another device was first. ${error.message}`, { tone: 'info' });
    }
    setSaved(true);
  }

  // This device's own Save makes the round a moment before the sheet closes.
  const existing = form.busy || saved ? undefined : followUpOf(show, parent);
  const obstacle = followUpOf(show, parent) ? null : followUpObstacle(show, parent);
  const empty = form.values.participantIds.length === 0;
  const saveObstacle =
    obstacle?.message ?? (change ? 'Update the line-up first.' : empty ? 'Add a performer first.' : null);

  const banner = (
    <>
      <ConnectionBanner />
      {existing && <Callout pinned message={`${existing.name} has been made from ${parent.name} already.`} />}
      {!existing && change && (
        <Callout
          pinned
          message={`The results of ${parent.name} changed. ${describeLineupChange(show, change)}`}
          action={obstacle ? undefined : { label: 'Update', onPress: acceptChange }}
        />
      )}
    </>
  );
  return (
    <Editor
      title="Follow-up round"
      backTo={`/competitions/${competitionId}/advancement/${parent.id}`}
      banner={banner}
      form={form}
      save={save}
      saveLabel={existing && `Go to ${existing.name}`}
      saveObstacle={existing ? null : saveObstacle}
      afterSave={() => router.dismissTo(liveControlOf(competitionId))}
    >
      <RoundNameField form={form} />
      <RunningOrder
        form={form}
        parent={parent}
        presets={<Pills label="Order" options={PRESETS} value={preset} onChange={(next) => arrange(next)} />}
      />
      <CutSettings form={form} parentRoundId={parent.id} />
      <TypeSetting form={form} />
      <TimeSettings form={form} />
    </Editor>
  );
}
