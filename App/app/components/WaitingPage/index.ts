export { default } from './WaitingPage';
