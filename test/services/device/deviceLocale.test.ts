import { registerNativeModule } from './nativeModules';

const { getLocales } = registerNativeModule('RNLocalize', { getLocales: jest.fn() });
const { deviceLocale } = require('../../../src/services/device/deviceLocale');

test.each([
  [['zh-Hans-CN', 'en-US'], 'zh'],
  [['zh-Hant-TW'], 'zh'],
  [['en-GB', 'zh-Hans-CN'], 'en'],
  [['ja-JP', 'zh-Hans-CN'], 'zh'],
  [['fr-FR'], 'en'],
])('preferred languages %j give %s', (languageTags, expected) => {
  getLocales.mockReturnValue(
    languageTags.map(languageTag => ({ languageTag, languageCode: languageTag.split('-')[0] })),
  );
  expect(deviceLocale.getLanguage()).toBe(expected);
});
