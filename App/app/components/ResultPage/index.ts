export { default } from './ResultPage';
