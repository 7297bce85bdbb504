import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { ListGroup } from '../components/ListGroup';
import { RecapPicture } from '../components/recap/RecapPicture';
import { formatRecapTitle } from '../components/recap/recapTitle';
import { SwitchRow } from '../components/SwitchRow';
import { getMonthKey, getYear } from '../domain/dates';
import { getPeriod } from '../domain/periods';
import { useAppDispatch, useAppSelector } from '../hooks/redux';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import { useSingleFlight } from '../hooks/useSingleFlight';
import type { RootScreenProps } from '../navigation/routes';
import { selectRecap } from '../state/logSelectors';
import { messageShown, noticeDismissed } from '../state/noticesSlice';

export function RecapScreen({ route }: RootScreenProps<'Recap'>): ReactNode {
  const { unit, dateKey } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { viewCapture, exporter } = useServices();
  const { isRunning, runTask } = useSingleFlight();
  const period = useMemo(() => getPeriod(unit, dateKey), [unit, dateKey]);
  const recap = useAppSelector(state => selectRecap(state, period));
  const [isSpendShown, setIsSpendShown] = useState(false);
  const picture = useRef<View>(null);

  async function sharePicture(): Promise<void> {
    if (!picture.current) {
      return;
    }
    const filename = `cupful-${unit === 'year' ? getYear(dateKey) : getMonthKey(dateKey)}.png`;
    dispatch(noticeDismissed('message'));
    try {
      await exporter.shareImage(filename, await viewCapture.capturePng(picture.current));
    } catch {
      dispatch(messageShown('shareFailed'));
    }
  }

  return (
    <Screen
      header={<ScreenHeader isModalRoot title={formatRecapTitle(period, formatter)} />}
      footer={
        <Button
          glyph={Share}
          label={t('recap.share')}
          isBusy={isRunning}
          isDisabled={!recap}
          onPress={() => runTask(sharePicture)}
        />
      }
    >
      {recap ? (
        <ScreenScrollView>
          <RecapPicture ref={picture} recap={recap} period={period} isSpendShown={isSpendShown} />
          <ListGroup>
            <SwitchRow
              glyph={Wallet}
              label={t('recap.showSpend')}
              isOn={isSpendShown}
              onChange={setIsSpendShown}
            />
          </ListGroup>
        </ScreenScrollView>
      ) : (
        <EmptyState imageKey="glass/water" title={t('stats.emptyTitle')} />
      )}
    </Screen>
  );
}
