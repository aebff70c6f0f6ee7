import { countOf, formatTenths, hasResult, randomDraw, stageNames, type Round } from '@slam/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShow } from '@/src/api/useShow';
import { AddPerformers } from '@/src/competitions/rounds/AddPerformers';
import type { RoundValues } from '@/src/competitions/rounds/roundValues';
import { useDialogs } from '@/src/components/dialogs/Dialogs';
import { useNotice } from '@/src/components/Notices';
import { ReorderList } from '@/src/components/reorder/ReorderList';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';
import type { Form } from '@/src/hooks/useForm';

type Props = {
  form: Form<RoundValues>;
  round?: Round;
  parent?: Round;
  /** Goes above the list, and takes the place of the Random draw row. */
  presets?: ReactNode;
  emptyNote?: string;
};

/** "Place 2 · 24.0", so the host can check the line-up against the standings without going back. */
function earlierResult(parent: Round, participantId: string, carried: boolean): string {
  const standing = parent.standings.find((row) => row.participantId === participantId);
  if (!standing?.place) return carried ? 'Added by hand · carries 0.0' : 'Added by hand';
  const { place, groupName, totalTenths, outcome } = standing;
  const total = totalTenths !== null && `${carried ? 'carries ' : ''}${formatTenths(totalTenths)}`;
  return [groupName, `Place ${place}`, total, outcome !== 'advances' && 'did not advance']
    .filter(Boolean)
    .join(' · ');
}

export function RunningOrder({ form: { values, errors, set }, round, parent, presets, emptyNote }: Props) {
  const dialogs = useDialogs();
  const notify = useNotice();
  const nameOf = stageNames(useShow());
  const { participantIds, calibrationIds } = values;
  const performanceOf = (id: string) => round?.performances.find(({ participantId }) => participantId === id);
  const without = (ids: string[], id: string) => ids.filter((other) => other !== id);

  function describe(id: string) {
    const performance = performanceOf(id);
    if (calibrationIds.includes(id)) return 'Calibration poet';
    if (performance?.entry === 'withdrawn') return 'Withdrawn';
    return performance?.groupName ?? (parent && earlierResult(parent, id, values.carryScores));
  }

  function remove(id: string) {
    const performance = performanceOf(id);
    if (performance && hasResult(performance))
      notify(`${nameOf(id)} has a result. Withdraw them on Live control instead.`);
    else set({ participantIds: without(participantIds, id), calibrationIds: without(calibrationIds, id) });
  }

  async function openMenu(id: string) {
    const others = without(participantIds, id);
    const calibration = calibrationIds.includes(id)
      ? { label: 'Let them compete', value: () => set({ calibrationIds: without(calibrationIds, id) }) }
      : {
          label: 'Make calibration poet',
          value: () => set({ calibrationIds: [...calibrationIds, id], participantIds: [id, ...others] }),
        };
    const act = await dialogs.choose({
      title: nameOf(id),
      options: [
        { label: 'Move to top', value: () => set({ participantIds: [id, ...others] }) },
        { label: 'Move to end', value: () => set({ participantIds: [...others, id] }) },
        ...(values.type === 'unscored' ? [] : [calibration]),
        { label: 'Remove from round', kind: 'destructive', value: () => remove(id) },
      ],
    });
    act?.();
  }

  const draw = () =>
    set({
      participantIds: [
        ...calibrationIds,
        ...randomDraw(participantIds.filter((id) => !calibrationIds.includes(id))),
      ],
    });
  const empty = participantIds.length === 0;
  const hint = round?.groups.length
    ? 'Groups perform one after the other, and are set on the website.'
    : 'Tap a name to remove it, or to make it the calibration poet.';
  return (
    <Section
      title={`Running order · ${countOf(participantIds.length, 'performer')}`}
      error={errors.participantIds}
      note={empty ? emptyNote : hint}
    >
      {presets && <View style={{ padding: 6 }}>{presets}</View>}
      {!empty && (
        <ReorderList
          items={participantIds.map((id) => ({ id, title: nameOf(id), subtitle: describe(id) }))}
          onChange={(ids) => set({ participantIds: ids })}
          onPress={openMenu}
          onRemove={remove}
        />
      )}
      {!presets && participantIds.length > 1 && (
        <Row title="Random draw" icon="shuffle" tone="accent" onPress={draw} />
      )}
      <AddPerformers
        present={participantIds}
        onAdd={(ids) => set({ participantIds: [...participantIds, ...ids] })}
      />
    </Section>
  );
}
