export { default, useAcceptTap } from './DoubleTapProvider';
