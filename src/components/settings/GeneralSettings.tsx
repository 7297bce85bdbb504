import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCE_PREFERENCES, LANGUAGE_PREFERENCES } from '../../domain/settings';
import { useAppSelector } from '../../hooks/redux';
import { selectAppearance, selectCurrency } from '../../state/selectors';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { CurrencySheet } from './CurrencySheet';
import { PreferenceSheet } from './PreferenceSheet';

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  const language = useAppSelector(state => state.settings.language ?? 'system');
  const appearance = useAppSelector(selectAppearance);
  const [openSheet, setOpenSheet] = useState<'currency' | 'language' | 'appearance' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  // Each language is named in itself, so that its speakers find it in any other.
  const languageLabels = { system: t('settings.system'), en: 'English', zh: '简体中文' };
  const appearanceLabels = {
    system: t('settings.system'),
    light: t('settings.light'),
    dark: t('settings.dark'),
  };

  return (
    <>
      <ListGroup title={t('settings.general')}>
        <ListRow
          glyph={Coins}
          label={t('settings.currency')}
          value={currency}
          onPress={() => setOpenSheet('currency')}
        />
        <ListRow
          glyph={Languages}
          label={t('settings.language')}
          value={languageLabels[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          glyph={SunMoon}
          label={t('settings.appearance')}
          value={appearanceLabels[appearance]}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow
          glyph={Info}
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      {openSheet === 'currency' && <CurrencySheet onClose={closeSheet} />}
      {openSheet === 'language' && (
        <PreferenceSheet
          name="language"
          title={t('settings.language')}
          values={LANGUAGE_PREFERENCES}
          labels={languageLabels}
          selectedValue={language}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <PreferenceSheet
          name="appearance"
          title={t('settings.appearance')}
          values={APPEARANCE_PREFERENCES}
          labels={appearanceLabels}
          selectedValue={appearance}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
