import { View } from 'react-native';

import { Row } from '@/src/components/Row';
import { Touchable } from '@/src/components/Touchable';
import { haptics } from '@/src/theme/haptics';
import { themedStyles } from '@/src/theme/themedStyles';

type Props = {
  title: string;
  subtitle?: string | null;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so the target is as wide as the screen. */
export function SwitchRow({ title, subtitle, value, onChange, disabled }: Props) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.selection();
        onChange(!value);
      }}
    >
      <Row title={title} subtitle={subtitle} disabled={disabled} trailing={toggle} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 51, padding: 2, borderRadius: 16, backgroundColor: colors.separator },
  on: { backgroundColor: colors.accentFill, alignItems: 'flex-end' },
  disabled: { opacity: 0.5 },
  thumb: { width: 27, height: 27, borderRadius: 14, backgroundColor: colors.onFill },
}));
