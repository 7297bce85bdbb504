import { registerFileSystem, registerNativeModule } from './nativeModules';

registerFileSystem();
for (const name of [
  'NotifeeApiModule',
  'RNDatePicker',
  'RNDocumentPicker',
  'RNLocalize',
  'RNShare',
]) {
  registerNativeModule(name, { getConstants: () => ({}) });
}
const { setValues } = registerNativeModule('RNAsyncStorage', {
  getValues: async (_database, keys) => keys.map(key => ({ key, value: null })),
  setValues: jest.fn(async () => []),
});
const { createDeviceServices } = require('../../../src/services/device/createDeviceServices');

test('the store writes a batch to the cupful database', async () => {
  const { store } = createDeviceServices();
  await store.put({ collection: 'goals', createPatch: () => ({ weeklyCups: 5 }) });
  expect(setValues.mock.calls).toEqual([
    ['cupful', [{ key: 'goals', value: expect.stringContaining('"weeklyCups":5') }]],
  ]);
});
