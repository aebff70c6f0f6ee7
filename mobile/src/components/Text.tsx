import { Text as NativeText, type TextProps } from 'react-native';

import type { Colors } from '@/constants/colors';
import { typography } from '@/constants/typography';
import { useColors } from '@/src/theme/useColors';

type Props = TextProps & { variant?: keyof typeof typography; color?: keyof Colors; center?: boolean };

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[typography[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
    />
  );
}
