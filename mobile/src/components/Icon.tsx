import type { Colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { Glyph } from '@/src/components/Glyph';
import { useColors } from '@/src/theme/useColors';

type Props = { name: IconName; size?: number; color?: keyof Colors };

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'accent' }: Props) {
  return <Glyph name={name} size={size} tint={useColors()[color]} />;
}
