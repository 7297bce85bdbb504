// Hermes has no Intl.PluralRules, without which i18next picks wrong plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/types';
import { en } from './en';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createTranslator(language: Language, translation: object): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React renders values as text. i18next's default `skipOnVariables` keeps them from nesting.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** One instance for each language, so that a change of language applies in the same render. */
export const TRANSLATORS: Record<Language, i18n> = {
  en: createTranslator('en', en),
  zh: createTranslator('zh', zh),
};
