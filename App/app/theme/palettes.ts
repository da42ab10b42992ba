const SAME_IN_BOTH = {
  pill: '#FFD633',
  pillEdge: '#C79A00',
  recordingPill: '#FF6259',
  recordingPillEdge: '#C0281A',
  onPill: '#000000',
  onTile: '#FFFFFF',
  pressed: '#80808040',
};

export const LIGHT = {
  ...SAME_IN_BOTH,
  page: '#F2F2F6',
  card: '#FFFFFF',
  text: '#000000',
  secondary: '#4A4A50',
  tint: '#093C9E',
  tonal: '#DCE6FA',
  destructive: '#9C1408',
  success: '#1B7A45',
  separator: '#D4D4D8',
  outline: '#76767C',
  plain: '#E2E2E8',
  soon: '#FFE9B0',
  onSoon: '#573600',
  past: '#FDDFDB',
  onPast: '#7A0F06',
  scrim: '#00000099',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ...SAME_IN_BOTH,
  page: '#000000',
  card: '#1C1C1E',
  text: '#FFFFFF',
  secondary: '#B8B8BF',
  tint: '#A9CAFF',
  tonal: '#1B2F55',
  destructive: '#FF9C92',
  success: '#6FD39B',
  separator: '#3E3E40',
  outline: '#8E8E93',
  plain: '#303034',
  soon: '#453000',
  onSoon: '#FFDD87',
  past: '#511510',
  onPast: '#FFC4BD',
  scrim: '#000000B3',
};

/** Each has a contrast of at least 7:1 on the backgrounds that it is meant for. */
export type TextColor =
  | 'text'
  | 'secondary'
  | 'tint'
  | 'destructive'
  | 'onPill'
  | 'onSoon'
  | 'onPast';

/** Icons need only 4.5:1, which allows two more colours. */
export type IconColor = TextColor | 'success' | 'onTile';
