import { act, renderHook } from '@testing-library/react-native';

import useViewport from './useViewport';

/** Where a viewport that shows 1000 to 1500 scrolls to, to reveal a view. */
function offsetToReveal({ top, height }) {
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useViewport(scrollTo));
  act(() =>
    result.current.onLayout({ nativeEvent: { layout: { height: 500 } } }),
  );
  result.current.onScroll({ nativeEvent: { contentOffset: { y: 1000 } } });
  result.current.contentRef.current = {};

  result.current.scrollIntoView({
    measureLayout: (_content, report) => report(0, top, 390, height),
  });
  return scrollTo.mock.lastCall[0];
}

test('a view that is in sight moves nothing', () => {
  expect(offsetToReveal({ top: 1200, height: 100 })).toBe(1000);
});

test('a view above the viewport comes to rest just below its top', () => {
  expect(offsetToReveal({ top: 200, height: 100 })).toBe(188);
});

test('a view below the viewport comes to rest just above its bottom', () => {
  expect(offsetToReveal({ top: 2000, height: 100 })).toBe(1612);
});

test('a view that is taller than the viewport shows its top', () => {
  expect(offsetToReveal({ top: 2000, height: 900 })).toBe(2000);
});
