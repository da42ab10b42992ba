export { default, type RowProps } from './Row';
