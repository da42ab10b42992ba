import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';

// Without sizes FlashList mounts every row. Rows are the views with an index.
MockNativeMethods.measureLayout.mockImplementation(function (_parent, report) {
  report(0, 0, 390, this.props.index === undefined ? 844 : 72);
});

// React captures a stack for each element, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 12;

// Real views have a tag. Without one, StrictMode warns about every native animation.
MockNativeMethods._nativeTag = 1;
