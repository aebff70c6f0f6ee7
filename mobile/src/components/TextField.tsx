import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { layout } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { Section } from '@/src/components/Section';
import { themedStyles } from '@/src/theme/themedStyles';
import { useColors } from '@/src/theme/useColors';

type Props = TextInputProps & {
  label: string;
  error?: string | null;
  note?: string | null;
  ref?: Ref<TextInput>;
};

export function TextField({ label, error, note, style, ...input }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Section bare title={label} error={error} note={note}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondary}
        {...input}
        style={[styles.input, input.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
      />
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typography.body,
    minHeight: 46,
    paddingHorizontal: layout.gutter - 1,
    paddingVertical: 11,
    borderRadius: layout.radius,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.cell,
    color: colors.text,
    outlineColor: colors.accent,
  },
  multiline: { minHeight: 160, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
