import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '../../domain/periods';
import { useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { selectBreakdown } from '../../state/logSelectors';
import { HintCard } from '../HintCard';
import { Icon } from '../Icon';
import { formatRecapTitle } from '../recap/recapTitle';
import { Touchable } from '../Touchable';
import { BrandRanking } from './BrandRanking';
import { TypeShareCard } from './TypeShareCard';

type Props = { period: Period };

/** The type share, the brand ranking and the way to the recap. An empty period has none of them. */
export const BreakdownCards = memo(function BreakdownCardsBase({ period }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const breakdown = useAppSelector(state => selectBreakdown(state, period));
  const periodParams = { unit: period.unit, dateKey: period.startKey };

  if (breakdown.cupCount === 0) {
    return null;
  }
  return (
    <>
      <TypeShareCard breakdown={breakdown} />
      <BrandRanking
        brands={breakdown.topBrands}
        onOpenBrand={brand => navigation.navigate('History', { brand, ...periodParams })}
      />
      {period.unit !== 'week' && (
        <Touchable onPress={() => navigation.navigate('Recap', periodParams)}>
          <HintCard
            drink={{ type: 'other', imageKey: 'cup/grape', ice: 'normal' }}
            title={formatRecapTitle(period, formatter)}
            body={t('recap.invitation')}
            trailing={<Icon glyph={ChevronRight} color="onPrimaryContainer" />}
          />
        </Touchable>
      )}
    </>
  );
});
