import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from '@/src/components/Button';
import { CancelButton } from '@/src/components/dialogs/ChoiceDialog';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { TextField } from '@/src/components/TextField';
import { useColors } from '@/src/theme/useColors';

export type Prompt = Pick<TextInputProps, 'placeholder' | 'inputMode' | 'autoCapitalize'> & {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  confirmLabel: string;
  /** Returns what is wrong with the text, which keeps the dialog open. */
  validate?: (text: string) => string | null | undefined;
};

type Props = Prompt & { onAnswer: (text: string | null) => void };

export function PromptDialog({
  title,
  message,
  initialValue = '',
  confirmLabel,
  validate,
  onAnswer,
  ...field
}: Props) {
  const colors = useColors();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>();
  const submit = () => {
    const problem = validate?.(text.trim());
    if (problem) setError(problem);
    else onAnswer(text.trim());
  };
  return (
    <Dialog title={title} message={message} onDismiss={() => onAnswer(null)}>
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
        style={{ backgroundColor: colors.canvas }}
      />
      <Button label={confirmLabel} onPress={submit} />
      <CancelButton label="Cancel" onPress={() => onAnswer(null)} />
    </Dialog>
  );
}
