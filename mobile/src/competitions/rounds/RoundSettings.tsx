import {
  findRound,
  followUpOf,
  formatClock,
  hasResults,
  LIMITS,
  OVERTIME_PRESETS,
  roundType,
  type Round,
  type RoundType,
} from '@slam/rules';

import { useShow } from '@/src/api/useShow';
import { ROUND_TYPES } from '@/src/competitions/rounds/roundTypes';
import type { RoundValues } from '@/src/competitions/rounds/roundValues';
import { CheckRow } from '@/src/components/CheckRow';
import { Pills } from '@/src/components/Pills';
import { Section } from '@/src/components/Section';
import { Stepper } from '@/src/components/Stepper';
import { SwitchRow } from '@/src/components/SwitchRow';
import type { Form } from '@/src/hooks/useForm';

const TIME_STEP_SEC = 30;
const TYPE_OPTIONS = roundType.options.map((value) => ({ value, label: ROUND_TYPES[value].label }));

type Props = { form: Form<RoundValues>; round?: Round; parentRoundId?: string | null };

function describeCut(
  { advanceCount, participantIds, calibrationIds }: RoundValues,
  grouped: boolean,
): string {
  const field = participantIds.length - calibrationIds.length;
  if (advanceCount === 0) return 'No round follows this one.';
  if (grouped) return 'From each group.';
  return field > 0 && advanceCount >= field ? 'Everyone goes on.' : 'To a follow-up round.';
}

export function CutSettings({ form: { values, errors, set }, round, parentRoundId = null }: Props) {
  const show = useShow();
  const parent = findRound(show, parentRoundId);
  const followUp = round && followUpOf(show, round);
  if (values.type === 'unscored') return null;
  return (
    <Section error={errors.advanceCount ?? errors.carryScores}>
      <Stepper
        title="Number that advances"
        subtitle={
          followUp
            ? `Fixed, because ${followUp.name} exists.`
            : describeCut(values, Boolean(round?.groups.length))
        }
        value={values.advanceCount}
        min={0}
        max={LIMITS.participants}
        disabled={Boolean(followUp)}
        onChange={(advanceCount) => set({ advanceCount })}
      />
      {parent?.type === 'jury' && values.type === 'jury' && (
        <SwitchRow
          title="Carry scores"
          subtitle={values.carryScores ? `Totals from ${parent.name} are added.` : 'Everyone starts from 0.'}
          value={values.carryScores}
          onChange={(carryScores) => set({ carryScores })}
        />
      )}
    </Section>
  );
}

export function TypeSetting({ form: { values, errors, set }, round }: Props) {
  const frozen = round && hasResults(round);
  const choose = (type: RoundType) =>
    set({
      type,
      ...(type !== 'jury' && { carryScores: false }),
      ...(type === 'unscored' && { advanceCount: 0 }),
    });
  return (
    <Section
      bare
      title="Type"
      error={errors.type}
      note={frozen ? 'The type cannot change while the round has results.' : ROUND_TYPES[values.type].note}
    >
      <Pills label="Type" options={TYPE_OPTIONS} value={values.type} disabled={frozen} onChange={choose} />
    </Section>
  );
}

export function TimeSettings({ form: { values, errors, set } }: Props) {
  return (
    <>
      <Section error={errors.timeLimitSec}>
        <Stepper
          title="Time limit"
          value={values.timeLimitSec}
          min={TIME_STEP_SEC}
          max={LIMITS.timeLimitSec}
          step={TIME_STEP_SEC}
          format={formatClock}
          onChange={(timeLimitSec) => set({ timeLimitSec })}
        />
      </Section>
      {values.type === 'jury' && (
        <Section
          title="Overtime deduction"
          error={errors.overtime}
          note={values.overtime && 'Score entry proposes the deduction, and you can change it.'}
        >
          {OVERTIME_PRESETS.map(({ label, rule }) => (
            <CheckRow
              key={label}
              title={label}
              checked={JSON.stringify(rule) === JSON.stringify(values.overtime)}
              onPress={() => set({ overtime: rule })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
