import { SymbolView } from 'expo-symbols';
import { View } from 'react-native';

import { icons, type IconName } from '@/constants/icons';

export type GlyphProps = { name: IconName; size: number; tint: string };

export function Glyph({ name, size, tint }: GlyphProps) {
  const { ios, android } = icons[name];
  return (
    <View aria-hidden>
      <SymbolView name={{ ios, android }} size={size} tintColor={tint} />
    </View>
  );
}
