/* global jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for each element, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;
