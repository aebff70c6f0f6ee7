import { formatTenths } from '@slam/rules';
import { memo } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import type { ScoreEntry } from '@/src/scoring/useScoreEntry';
import { themedStyles } from '@/src/theme/themedStyles';

const ROOMY_UP_TO = 5;

type SlotProps = {
  slot: number;
  text: string;
  roomy: boolean;
  struck: boolean;
  atCursor: boolean;
  /** Waiting for digits. */
  open: boolean;
  disabled: boolean;
  onSelect: (slot: number) => void;
};

const Slot = memo(function Slot(props: SlotProps) {
  const { slot, text, roomy, struck, atCursor, open, disabled, onSelect } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Juror ${slot + 1}: ${text || 'no mark'}${struck ? ', struck' : ''}`}
      aria-pressed={atCursor}
      accessibilityState={{ selected: atCursor }}
      disabled={disabled}
      onPress={() => onSelect(slot)}
      style={[styles.slot, atCursor && styles.atCursor]}
    >
      <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {roomy ? `Juror ${slot + 1}` : slot + 1}
      </Text>
      <View style={styles.value}>
        <Text
          color={struck ? 'secondary' : 'text'}
          maxFontSizeMultiplier={1.1}
          style={[styles.mark, !roomy && styles.tightMark, struck && styles.struck]}
        >
          {text}
        </Text>
        {open && <View style={styles.caret} />}
      </View>
    </Touchable>
  );
});

export function MarkSlots({ entry }: { entry: ScoreEntry }) {
  const styles = useStyles();
  const select = useStableCallback(entry.select);
  const { keypad, struck } = entry.sheet;
  const roomy = keypad.marks.length <= ROOMY_UP_TO;
  return (
    <View style={[styles.slots, !roomy && styles.tightSlots]}>
      {keypad.marks.map((mark, slot) => {
        const atCursor = entry.editable && slot === keypad.cursor;
        return (
          <Slot
            key={slot}
            slot={slot}
            text={mark === null ? (atCursor ? keypad.typed : '') : formatTenths(mark)}
            roomy={roomy}
            struck={struck.includes(slot)}
            atCursor={atCursor}
            open={atCursor && mark === null}
            disabled={!entry.editable}
            onSelect={select}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slots: { flexDirection: 'row', gap: 6 },
  tightSlots: { marginHorizontal: -6, gap: 3 },
  slot: {
    flex: 1,
    minHeight: layout.key,
    borderRadius: layout.radius,
    borderWidth: 2,
    borderColor: colors.cell,
    backgroundColor: colors.cell,
    alignItems: 'center',
    justifyContent: 'center',
  },
  atCursor: { borderColor: colors.accent },
  value: { minHeight: 32, flexDirection: 'row', alignItems: 'center' },
  mark: { fontSize: 24, fontVariant: ['tabular-nums'] },
  tightMark: { fontSize: 18, fontWeight: '500' },
  struck: { textDecorationLine: 'line-through' },
  caret: { width: 2, height: 24, marginLeft: 1, borderRadius: 1, backgroundColor: colors.accent },
}));
