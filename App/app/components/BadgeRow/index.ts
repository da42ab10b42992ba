export { default } from './BadgeRow';
