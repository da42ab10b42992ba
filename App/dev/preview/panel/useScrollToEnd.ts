import { type RefObject, useEffect, useRef } from 'react';

/** Keeps the newest of a list's items in view. */
export default function useScrollToEnd<List extends HTMLElement>(
  itemCount: number,
): RefObject<List | null> {
  const list = useRef<List>(null);
  useEffect(() => {
    list.current?.scrollTo({ top: list.current.scrollHeight });
  }, [itemCount]);
  return list;
}
