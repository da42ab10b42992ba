export { default } from './Row';
