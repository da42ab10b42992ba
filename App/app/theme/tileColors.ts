/** The backgrounds of white icons, in both light and dark. */
export const TILE_COLORS = {
  blue: '#1F5BD0',
  green: '#1B7A45',
  purple: '#7440C0',
  orange: '#B4530A',
  teal: '#0A7480',
  pink: '#B82A6B',
  grey: '#63636B',
  red: '#C0281A',
};

export type TileColor = keyof typeof TILE_COLORS;

const LABEL_COLORS = ['pink', 'green', 'orange', 'teal', 'purple'] as const;

/** Hashes a tag label, so that it has the same colour on every screen and phone. */
export function tileColorForLabel(label: string): TileColor {
  const name = label.trim().toLowerCase();
  if (name === '') return 'blue';

  let hash = 0;
  for (const character of name) {
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  }
  return LABEL_COLORS[hash % LABEL_COLORS.length] ?? 'blue';
}
