export { type BadgeProps, default } from './Badge';
