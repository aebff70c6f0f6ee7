const light = {
  canvas: '#F2F2F7',
  cell: '#FFFFFF',
  pill: '#E5E5EA',
  separator: '#C6C6C8',
  text: '#000000',
  secondary: '#636366',
  accent: '#0060D0',
  accentFill: '#0060D0',
  selection: 'rgba(0, 96, 208, 0.12)',
  danger: '#C4161C',
  dangerFill: '#C4161C',
  onFill: '#FFFFFF',
  warningFill: '#FFCC00',
  onWarning: '#000000',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof light;

const dark: Colors = {
  canvas: '#000000',
  cell: '#1C1C1E',
  pill: '#2C2C2E',
  separator: '#38383A',
  text: '#FFFFFF',
  secondary: '#AEAEB2',
  accent: '#5AABFF',
  accentFill: '#0A6CDB',
  selection: 'rgba(90, 171, 255, 0.2)',
  danger: '#FF6961',
  dangerFill: '#D92D25',
  onFill: '#FFFFFF',
  warningFill: '#FFD60A',
  onWarning: '#000000',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };
