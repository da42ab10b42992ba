export { default } from './ReadingCard';
