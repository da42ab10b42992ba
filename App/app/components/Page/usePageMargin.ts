import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { MARGIN } from '@app/theme/metrics';

/** The margin gives way to large text, so that fewer words are broken. */
export default function usePageMargin(): number {
  return useIsTextLarge() ? MARGIN / 2 : MARGIN;
}
