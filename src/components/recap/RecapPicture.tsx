import type { ComponentProps, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Period } from '../../domain/periods';
import type { Recap } from '../../domain/recap';
import { SWEETNESS_LABELS } from '../../domain/servingLabels';
import { useFormatter } from '../../hooks/useFormatter';
import { formatHour } from '../../i18n/dateFormats';
import { COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/tokens';
import { LIGHT_THEME, ThemeContext } from '../../theme/useTheme';
import { TypeIcon } from '../artwork/TypeIcon';
import { Text } from '../Text';
import { CupGrid } from './CupGrid';

type Props = { recap: Recap; period: Period; isSpendShown: boolean; ref: Ref<View> };

function PictureText(textProps: ComponentProps<typeof Text>): ReactNode {
  return <Text {...textProps} allowFontScaling={false} />;
}

/** The picture to share. It looks the same in every color scheme and at every system font size. */
export function RecapPicture({ recap, period, isSpendShown, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { language } = formatter;
  const facts = [
    { label: t('recap.usualDrink'), value: formatter.formatName(recap.usualEntry) },
    { label: t('recap.topBrand'), value: formatter.formatBrand(recap.topBrand) },
    { label: t('recap.usualSweetness'), value: SWEETNESS_LABELS[recap.usualSweetness][language] },
    { label: t('recap.usualTime'), value: formatHour(recap.usualHour, language) },
  ];
  if (isSpendShown) {
    const value = formatter.formatMoney(recap.totals.spendCents);
    facts.push({ label: t('metrics.spendCents'), value });
  }

  return (
    <ThemeContext value={LIGHT_THEME}>
      {/* Only the preview is rounded: transparent corners turn black in some chat apps. */}
      <View style={styles.roundedFrame}>
        <View ref={ref} testID="recap-picture" collapsable={false} style={styles.picture}>
          <View>
            <PictureText variant="label" color="onSurfaceVariant">
              {formatter.formatPeriod(period)}
            </PictureText>
            <PictureText variant="display">
              {formatter.formatCups(recap.totals.cupCount)}
            </PictureText>
          </View>
          <CupGrid entries={recap.drawnEntries} />
          {recap.sampleInterval > 1 && (
            <PictureText variant="caption" color="onSurfaceVariant" isCentered>
              {t('recap.scale', { count: recap.sampleInterval })}
            </PictureText>
          )}
          <View style={styles.facts}>
            {facts.map(({ label, value }) => (
              <View key={label} accessible style={styles.fact}>
                <PictureText variant="caption" color="onSurfaceVariant">
                  {label}
                </PictureText>
                <PictureText variant="section">{value}</PictureText>
              </View>
            ))}
          </View>
          <View style={styles.signature}>
            <TypeIcon type="milk_tea" size={22} />
            <PictureText variant="label" color="onSurfaceVariant">
              {t('app.name')}
            </PictureText>
          </View>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  roundedFrame: { borderRadius: RADII.card, overflow: 'hidden' },
  picture: {
    gap: SPACING.sm,
    padding: SPACING.page,
    backgroundColor: COLORS.light.primaryContainer,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  fact: { width: '50%', paddingRight: SPACING.sm },
  signature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
