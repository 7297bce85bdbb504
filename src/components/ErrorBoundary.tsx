import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = { children: ReactNode };
type State = { hasError: boolean };

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <EmptyState imageKey="mug/latte" title={t('app.crashTitle')} body={t('app.crashBody')}>
        <Button label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/** A retry mounts `children` afresh. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.page },
});
