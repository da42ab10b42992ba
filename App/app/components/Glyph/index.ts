export { default } from './Glyph';
