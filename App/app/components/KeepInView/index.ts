export { default } from './KeepInView';
