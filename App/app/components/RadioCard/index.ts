export { default } from './RadioCard';
