export { default } from './OutlineButton';
