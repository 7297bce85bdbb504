/* global jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls `onDismiss`, which iOS does once the modal has gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});

// React's development build captures a stack for each element, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;
