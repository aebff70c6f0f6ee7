import { keyOf, type Key } from '@slam/rules';
import { StyleSheet, TextInput } from 'react-native';

/** Gives Backspace something to delete, since not every platform reports the key itself. */
const FILLER = '_';

export type HardwareKeysProps = {
  onKey: (key: Key) => void;
  onEnter: () => void;
  onMove: (by: number) => void;
};

/** React Native hears a keyboard only through a focused field, so this is an unseen one. */
export function HardwareKeys({ onKey, onEnter }: HardwareKeysProps) {
  function read(text: string) {
    const key = text === '' ? 'backspace' : keyOf(text.slice(-1));
    if (key !== undefined) onKey(key);
  }
  return (
    <TextInput
      testID="hardware-keys"
      aria-hidden
      autoFocus
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      value={FILLER}
      onChangeText={read}
      onSubmitEditing={onEnter}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
