export const MARGIN = 16;
export const GAP = 12;
export const BUTTON_GAP = 10;
export const RADIUS = 14;
export const TILE_SIZE = 40;
/** The minimum height and width of anything that can be pressed. */
export const MIN_TARGET = 64;
