import type { IconName } from '@/constants/icons';
import { Button, type ButtonKind } from '@/src/components/Button';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { layout } from '@/constants/layout';

export type Choice<T> = {
  title: string;
  message?: string;
  options: readonly { value: T; label: string; kind?: ButtonKind; icon?: IconName; disabled?: boolean }[];
  /** `null` leaves out the button; the dialog can still be dismissed. */
  cancelLabel?: string | null;
};

type Props<T> = Choice<T> & { onAnswer: (value: T | null) => void };

export function ChoiceDialog<T>({ title, message, options, cancelLabel = 'Cancel', onAnswer }: Props<T>) {
  return (
    <Dialog title={title} message={message} onDismiss={() => onAnswer(null)}>
      {options.map(({ value, kind = 'secondary', ...button }, index) => (
        <Button key={index} kind={kind} {...button} onPress={() => onAnswer(value)} />
      ))}
      {cancelLabel !== null && <CancelButton label={cancelLabel} onPress={() => onAnswer(null)} />}
    </Dialog>
  );
}

export function CancelButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={{ minHeight: layout.target, justifyContent: 'center' }}>
      <Text color="accent" center>
        {label}
      </Text>
    </Touchable>
  );
}
