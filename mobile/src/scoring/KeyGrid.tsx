import type { Key } from '@slam/rules';
import { memo, useRef } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { themedStyles } from '@/src/theme/themedStyles';

const ROWS: Key[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  ['point', 0, 'backspace'],
];
const NAMES: Partial<Record<Key, string>> = { point: 'Decimal point', backspace: 'Backspace' };

type Props = { onKey: (key: Key) => void; disabled: boolean };

/** On the web a press otherwise begins only after 50 ms. */
const AT_ONCE = { delayPressIn: 0 };

/** Keys count when they are touched, as on a dial pad. A screen reader sends only the finished press. */
export const KeyGrid = memo(function KeyGrid({ onKey, disabled }: Props) {
  const styles = useStyles();
  const touched = useRef<Key | null>(null);

  function touch(key: Key) {
    touched.current = key;
    onKey(key);
  }

  function finish(key: Key) {
    if (touched.current !== key) onKey(key);
    touched.current = null;
  }

  return (
    <View role="group" aria-label="Keypad" style={[styles.grid, disabled && styles.off]}>
      {ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={NAMES[key] ?? String(key)}
              disabled={disabled}
              {...AT_ONCE}
              onPressIn={() => touch(key)}
              onPress={() => finish(key)}
              style={styles.key}
            >
              {key === 'backspace' ? (
                <Icon name="backspace" size={28} color="text" />
              ) : (
                <Text selectable={false} maxFontSizeMultiplier={1.3} style={styles.digit}>
                  {key === 'point' ? '.' : key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

const GAP = 8;
const rowsOf = (height: number) => ROWS.length * (height + GAP) - GAP;

// The keys shrink before the screen scrolls, as under a browser's toolbars.
const useStyles = themedStyles((colors) => ({
  grid: { flexGrow: 100, minHeight: rowsOf(layout.target), maxHeight: rowsOf(layout.key), gap: GAP },
  off: { opacity: 0.35 },
  row: { flex: 1, flexDirection: 'row', gap: GAP },
  key: {
    flex: 1,
    borderRadius: layout.buttonRadius,
    backgroundColor: colors.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digit: { fontSize: 30 },
}));
