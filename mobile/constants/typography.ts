import type { TextStyle } from 'react-native';

export const typography = {
  largeTitle: { fontSize: 34, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  callout: { fontSize: 15 },
  footnote: { fontSize: 14 },
  section: { fontSize: 13, textTransform: 'uppercase' },
  caption: { fontSize: 11 },
  figure: { fontSize: 17, fontVariant: ['tabular-nums'] },
  clock: { fontSize: 56, fontWeight: '300', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
