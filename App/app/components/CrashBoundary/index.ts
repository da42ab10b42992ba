export { default } from './CrashBoundary';
