export { default } from './ProgressTrack';
