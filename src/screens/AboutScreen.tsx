import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { version } from '../../package.json';
import fontLicenseParagraphs from '../assets/fontLicense.json';
import { TYPE_DRINKS } from '../components/artwork/TypeIcon';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { HintCard } from '../components/HintCard';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { Text } from '../components/Text';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const [isLicenseShown, setIsLicenseShown] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <ScreenScrollView>
        <HintCard
          drink={TYPE_DRINKS.milk_tea}
          title={t('app.name')}
          body={t('about.version', { version })}
        />
        <Card title={t('about.figuresTitle')}>
          <Text color="onSurfaceVariant">{t('about.figuresBody')}</Text>
        </Card>
        <Card title={t('about.privacyTitle')}>
          <Text color="onSurfaceVariant">{t('about.privacyBody')}</Text>
        </Card>
        <Card title={t('about.fontTitle')}>
          <Text color="onSurfaceVariant">{t('about.fontBody')}</Text>
          <Button
            isCompact
            variant="tonal"
            label={t(isLicenseShown ? 'about.hideLicense' : 'about.showLicense')}
            onPress={() => setIsLicenseShown(!isLicenseShown)}
          />
          {isLicenseShown &&
            fontLicenseParagraphs.map(paragraph => (
              <Text key={paragraph} variant="caption" color="onSurfaceVariant">
                {paragraph}
              </Text>
            ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
