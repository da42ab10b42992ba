export { default } from './ListPage';
