export { default } from './SideBySide';
