export { default } from './Emblem';
