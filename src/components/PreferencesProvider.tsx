import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppSelector } from '../hooks/redux';
import { TRANSLATORS } from '../i18n/translators';
import { selectAppearance, selectLanguage } from '../state/selectors';
import { ThemeProvider } from '../theme/ThemeProvider';

type Props = { children: ReactNode };

/** Applies the user's language and appearance. */
export function PreferencesProvider({ children }: Props): ReactNode {
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector(selectAppearance);
  return (
    <I18nextProvider i18n={TRANSLATORS[language]}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
