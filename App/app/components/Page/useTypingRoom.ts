import { type RefObject, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { TypingRoom } from '../FieldRow/TypingRoomContext';

export type PageTypingRoom = TypingRoom & {
  /** For the view that holds the fields, at the top of what scrolls. */
  contentRef: RefObject<View | null>;
  onLayout(event: LayoutChangeEvent): void;
};

/** iOS leaves a field out of sight when the keyboard shrinks its scroll view. */
export default function useTypingRoom(
  scrollTo: (offset: number) => void,
): PageTypingRoom {
  const contentRef = useRef<View>(null);
  const [height, setHeight] = useState<number>();

  return useMemo(
    () => ({
      contentRef,
      height,
      onLayout: event => setHeight(event.nativeEvent.layout.height),
      scrollIntoView(field) {
        if (!contentRef.current || !height) return;
        field.measureLayout(contentRef.current, (_x, y, _width, fieldHeight) =>
          scrollTo(Math.max(0, y + fieldHeight - height)),
        );
      },
    }),
    [height, scrollTo],
  );
}
