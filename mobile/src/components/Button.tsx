import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { layout } from '@/constants/layout';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { themedStyles } from '@/src/theme/themedStyles';
import { useColors } from '@/src/theme/useColors';

const INK = { primary: 'onFill', secondary: 'text', destructive: 'danger' } as const;

export type ButtonKind = keyof typeof INK;

type Props = {
  label: string;
  /** A second, smaller line, such as whom the button acts on. */
  detail?: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and says why, on a line above it. */
  disabledReason?: string | null;
  accessibilityLabel?: string;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, kind = 'primary', icon, busy, disabledReason, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const disabled = props.disabled || Boolean(disabledReason);
  const ink = disabled ? 'secondary' : INK[kind];
  return (
    <View style={[styles.block, props.style]}>
      {disabledReason ? (
        <Text variant="footnote" color="secondary" center>
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        aria-label={props.accessibilityLabel ?? [label, props.detail].join(' ').trim()}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={onPress}
        style={[styles.button, kind === 'primary' && !disabled && styles.primary]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon name={icon} size={18} color={ink} />
        )}
        <View style={styles.label}>
          <Text variant="headline" color={ink} center numberOfLines={props.numberOfLines ?? 2}>
            {label}
          </Text>
          {props.detail ? (
            <Text variant="footnote" color={ink} center numberOfLines={1}>
              {props.detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { gap: 8 },
  button: {
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: layout.buttonRadius,
    backgroundColor: colors.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  primary: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
