import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  /** What a screen reader says, and the text of the pill when there is no icon. */
  label: string;
  icon?: IconName;
  /** Visible text, where it differs from the label or stands beside an icon. */
  text?: string;
  onPress: () => void;
  disabled?: boolean;
  /** Fills it with the accent colour, when it is the step that is due. */
  due?: boolean;
};

/** A 44 pt circle around an icon, or a pill around a word. */
export function RoundButton({ label, icon, text = icon ? undefined : label, onPress, disabled, due }: Props) {
  const styles = useStyles();
  const filled = due && !disabled;
  const ink = disabled ? 'secondary' : filled ? 'onFill' : 'accent';
  const glass = text === undefined && isLiquidGlassAvailable();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        !glass && styles.solid,
        text !== undefined && styles.pill,
        filled && styles.filled,
        disabled && styles.disabled,
      ]}
    >
      {glass && <GlassView style={[StyleSheet.absoluteFill, styles.button]} />}
      {icon && <Icon name={icon} size={text ? 18 : 22} color={ink} />}
      {text !== undefined && (
        <Text color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minWidth: layout.target,
    height: layout.target,
    borderRadius: layout.target / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  solid: { backgroundColor: colors.cell },
  filled: { backgroundColor: colors.accentFill },
  pill: { paddingHorizontal: 14 },
  disabled: { opacity: 0.5 },
}));
