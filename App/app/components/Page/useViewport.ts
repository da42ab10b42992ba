import { type RefObject, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Viewport } from './ViewportContext';

export type PageViewport = Viewport & {
  /** For the view at the top of what scrolls. */
  contentRef: RefObject<View | null>;
  onLayout(event: LayoutChangeEvent): void;
};

export default function useViewport(
  scrollTo: (offset: number) => void,
): PageViewport {
  const contentRef = useRef<View>(null);
  const [height, setHeight] = useState<number>();

  return useMemo(
    () => ({
      contentRef,
      height,
      onLayout: event => setHeight(event.nativeEvent.layout.height),
      scrollIntoView(view) {
        if (!contentRef.current || !height) return;
        view.measureLayout(contentRef.current, (_x, y, _width, viewHeight) => {
          const roomAbove = Math.max(0, height - viewHeight);
          scrollTo(Math.max(0, y - roomAbove));
        });
      },
    }),
    [height, scrollTo],
  );
}
