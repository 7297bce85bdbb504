import { registerNativeModule } from './nativeModules';

const { captureRef } = registerNativeModule('RNViewShot', {
  captureRef: jest.fn(async () => 'iVBORw0KGgo='),
});
const { viewCapture } = require('../../../src/services/device/viewCapture');

test('captures a view as base64 PNG', async () => {
  const viewTag = 42;
  await expect(viewCapture.capturePng(viewTag)).resolves.toBe('iVBORw0KGgo=');
  expect(captureRef).toHaveBeenCalledWith(
    viewTag,
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );
});
