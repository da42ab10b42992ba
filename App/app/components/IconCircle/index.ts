export { default } from './IconCircle';
