const PILLS = { pill: '#FFD633', recordingPill: '#FF6259', onPill: '#000000' };

/** Every ink has a contrast of at least 7:1 on `page`, `card` and `tile`. */
export const LIGHT = {
  ...PILLS,
  page: '#F2F2F6',
  card: '#FFFFFF',
  tile: '#EBF0F9',
  halo: '#DFE4F1',
  text: '#000000',
  secondary: '#4A4A50',
  tint: '#0B45B5',
  destructive: '#9C1408',
  separator: '#C7C7C9',
  outline: '#76767C',
  scrim: '#00000099',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ...PILLS,
  page: '#000000',
  card: '#1C1C1E',
  tile: '#242A35',
  halo: '#222C3D',
  text: '#FFFFFF',
  secondary: '#B8B8BF',
  tint: '#8AB8FF',
  destructive: '#FF9C92',
  separator: '#3E3E40',
  outline: '#8E8E93',
  scrim: '#000000B3',
};

export type Ink = 'text' | 'secondary' | 'tint' | 'destructive' | 'onPill';
