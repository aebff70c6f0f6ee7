import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { haptics } from '@/src/theme/haptics';
import { themedStyles } from '@/src/theme/themedStyles';

type Props<T> = {
  label: string;
  options: readonly { value: T; label: string; disabled?: boolean }[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  disabled?: boolean;
};

export function Pills<T>({ label, options, value, onChange, disabled }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {options.map((option) => {
        const chosen = option.value === value;
        const off = disabled || option.disabled;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={off}
            onPress={() => {
              haptics.selection();
              onChange(option.value);
            }}
            style={[styles.pill, chosen && styles.chosen, off && styles.off]}
          >
            <Text variant="callout" color={chosen ? 'onFill' : 'text'} center style={chosen && styles.bold}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: {
    flexGrow: 1,
    minWidth: layout.target,
    minHeight: layout.target,
    paddingHorizontal: 6,
    borderRadius: layout.target / 2,
    backgroundColor: colors.pill,
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.accentFill },
  off: { opacity: 0.5 },
  bold: { fontWeight: '600' },
}));
