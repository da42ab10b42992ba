export { default } from './StepperRow';
