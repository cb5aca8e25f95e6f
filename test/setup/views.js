// A phone's views can be measured at once, which the preset's stand-ins lack. A test may give them a place.
require('@react-native/jest-preset/jest/MockNativeMethods').default.getBoundingClientRect = jest.fn(
  () => ({}),
);
