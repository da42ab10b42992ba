export { default } from './Page';
