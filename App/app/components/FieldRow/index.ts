export { default } from './FieldRow';
