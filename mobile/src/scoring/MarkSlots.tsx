import { formatTenths } from '@slam/rules';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import type { ScoreEntry } from '@/src/scoring/useScoreEntry';
import { themedStyles } from '@/src/theme/themedStyles';

const ROOMY_UP_TO = 5;

export function MarkSlots({ entry }: { entry: ScoreEntry }) {
  const styles = useStyles();
  const { keypad, struck } = entry.sheet;
  const roomy = keypad.marks.length <= ROOMY_UP_TO;
  return (
    <View style={[styles.slots, !roomy && styles.tightSlots]}>
      {keypad.marks.map((mark, slot) => {
        const atCursor = entry.editable && slot === keypad.cursor;
        const isStruck = struck.includes(slot);
        const text = mark === null ? (atCursor ? keypad.typed : '') : formatTenths(mark);
        return (
          <Touchable
            key={slot}
            aria-label={`Juror ${slot + 1}: ${text || 'no mark'}${isStruck ? ', struck' : ''}`}
            aria-pressed={atCursor}
            accessibilityState={{ selected: atCursor }}
            disabled={!entry.editable}
            onPress={() => entry.select(slot)}
            style={[styles.slot, atCursor && styles.atCursor]}
          >
            <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {roomy ? `Juror ${slot + 1}` : slot + 1}
            </Text>
            <View style={styles.value}>
              <Text
                color={isStruck ? 'secondary' : 'text'}
                maxFontSizeMultiplier={1.1}
                style={[styles.mark, !roomy && styles.tightMark, isStruck && styles.struck]}
              >
                {text}
              </Text>
              {atCursor && mark === null && <View style={styles.caret} />}
            </View>
          </Touchable>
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
