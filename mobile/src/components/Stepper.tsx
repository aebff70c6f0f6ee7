import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/IconButton';
import { Row } from '@/src/components/Row';
import { Text } from '@/src/components/Text';
import { haptics } from '@/src/theme/haptics';

type Props = {
  title: string;
  subtitle?: string | null;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
  disabled?: boolean;
};

/** A row whose buttons are named "Decrease <title>" and "Increase <title>". */
export function Stepper({
  title,
  subtitle,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
  disabled,
}: Props) {
  const move = (by: number) => {
    haptics.selection();
    onChange(Math.min(max, Math.max(min, value + by)));
  };
  const controls = (
    <View style={styles.controls}>
      <IconButton
        label={`Decrease ${title}`}
        icon="minus"
        disabled={disabled || value <= min}
        onPress={() => move(-step)}
      />
      <Text variant="figure" center aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        label={`Increase ${title}`}
        icon="add"
        disabled={disabled || value >= max}
        onPress={() => move(step)}
      />
    </View>
  );
  return <Row title={title} subtitle={subtitle} disabled={disabled} trailing={controls} />;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: -12, marginRight: -12 },
  value: { minWidth: 40 },
});
