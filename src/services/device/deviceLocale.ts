import { findBestLanguageTag } from 'react-native-localize';

import { LANGUAGES } from '../../domain/types';
import type { DeviceLocale } from '../types';

export const deviceLocale: DeviceLocale = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};
