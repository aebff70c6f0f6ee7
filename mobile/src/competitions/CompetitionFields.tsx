import { LIMITS, type CompetitionInput } from '@slam/rules';

import { DateField } from '@/src/components/DateField';
import { Pills } from '@/src/components/Pills';
import { Section } from '@/src/components/Section';
import { SwitchRow } from '@/src/components/SwitchRow';
import { TextField } from '@/src/components/TextField';
import type { Form } from '@/src/hooks/useForm';

const JURY_SIZES = Array.from({ length: LIMITS.maxJurors - LIMITS.minJurors + 1 }, (_, index) => {
  const value = LIMITS.minJurors + index;
  return { value, label: String(value) };
});

function describeTotal({ jurySize, strikeScoring }: CompetitionInput): string {
  if (!strikeScoring) return `All ${jurySize} marks count.`;
  const left = jurySize === 3 ? 'With 3 jurors, only one mark is left.' : `The other ${jurySize - 2} count.`;
  return `The highest and the lowest mark are struck. ${left}`;
}

type Props = { form: Form<CompetitionInput>; juryFrozen?: boolean; autoFocus?: boolean };

export function CompetitionFields({ form: { values, errors, set }, juryFrozen, autoFocus }: Props) {
  return (
    <>
      <TextField
        label="Name"
        autoFocus={autoFocus}
        autoCapitalize="words"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
      />
      <DateField label="Date" value={values.date} error={errors.date} onChange={(date) => set({ date })} />
      <Section bare title="Jury size" error={errors.jurySize}>
        <Pills
          label="Jury size"
          options={JURY_SIZES}
          value={values.jurySize}
          disabled={juryFrozen}
          onChange={(jurySize) => set({ jurySize })}
        />
      </Section>
      <Section
        error={errors.strikeScoring}
        note={
          juryFrozen
            ? 'Jury size and strike scoring cannot change while scores are locked.'
            : describeTotal(values)
        }
      >
        <SwitchRow
          title="Strike scoring"
          value={values.strikeScoring}
          disabled={juryFrozen}
          onChange={(strikeScoring) => set({ strikeScoring })}
        />
      </Section>
    </>
  );
}
