import { type RefObject, useMemo, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  View,
} from 'react-native';

import { GAP } from '@app/theme/metrics';

import type { Viewport } from './ViewportContext';

type PageViewport = Viewport & {
  /** Goes on the view at the top of the scrolling content. */
  contentRef: RefObject<View | null>;
  onLayout(event: LayoutChangeEvent): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

export default function useViewport(
  scrollTo: (offset: number) => void,
): PageViewport {
  const contentRef = useRef<View>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState<number>();

  return useMemo(
    () => ({
      contentRef,
      height,
      onLayout(event) {
        setHeight(event.nativeEvent.layout.height);
      },
      onScroll(event) {
        offset.current = event.nativeEvent.contentOffset.y;
      },
      scrollIntoView(view) {
        if (!contentRef.current || !height) return;

        view.measureLayout(
          contentRef.current,
          (_x, top, _width, viewHeight) => {
            const margin = viewHeight + 2 * GAP <= height ? GAP : 0;
            const showsBottom = top + viewHeight + margin - height;
            const showsTop = top - margin;
            const nearest = Math.min(
              showsTop,
              Math.max(showsBottom, offset.current),
            );
            scrollTo(Math.max(0, nearest));
          },
        );
      },
    }),
    [height, scrollTo],
  );
}
