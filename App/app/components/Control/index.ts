export { default } from './Control';
