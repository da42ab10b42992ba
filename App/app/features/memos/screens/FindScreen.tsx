export { default } from '@app/screens/find/FindScreen';
