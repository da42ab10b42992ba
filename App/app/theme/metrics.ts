export const MARGIN = 16;
export const GAP = 12;
export const RADIUS = 8;
/** The least height and width of anything that can be pressed. */
export const TARGET = 64;
