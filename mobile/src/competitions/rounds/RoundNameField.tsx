import type { RoundValues } from '@/src/competitions/rounds/roundValues';
import { TextField } from '@/src/components/TextField';
import type { Form } from '@/src/hooks/useForm';

export function RoundNameField({ form: { values, errors, set } }: { form: Form<RoundValues> }) {
  return (
    <TextField
      label="Name"
      autoCapitalize="words"
      value={values.name}
      error={errors.name}
      onChangeText={(name) => set({ name })}
    />
  );
}
