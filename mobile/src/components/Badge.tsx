import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { useColors } from '@/src/theme/useColors';

const TONES = {
  neutral: { fill: 'pill', ink: 'text' },
  accent: { fill: 'accentFill', ink: 'onFill' },
  warning: { fill: 'warningFill', ink: 'onWarning' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
} as const;

type Props = { label: string; tone?: keyof typeof TONES };

export function Badge({ label, tone = 'neutral' }: Props) {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
      <Text color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: 6 },
  label: { fontSize: 12, fontWeight: '600' },
});
