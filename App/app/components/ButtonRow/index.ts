export { default } from './ButtonRow';
