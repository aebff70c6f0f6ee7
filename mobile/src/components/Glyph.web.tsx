import { icons } from '@/constants/icons';
import type { GlyphProps } from '@/src/components/Glyph';

export function Glyph({ name, size, tint }: GlyphProps) {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} style={{ flexShrink: 0 }}>
      <path
        d={icons[name].path}
        fill={name === 'play' ? tint : 'none'}
        stroke={tint}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
