export { default } from './Page';
export type { PageProps } from './PageProps';
