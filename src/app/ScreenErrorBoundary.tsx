import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Screen adds the back button; on a tab, the tab bar stays visible. */
function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('recovery.screenFailed')}>
      <EmptyState
        icon="alert-circle-outline"
        message={t('recovery.unexpectedError')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** For a navigator's `screenLayout`. It confines a rendering error to the screen that threw it. */
export function renderScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenErrorFallback}>{children}</ErrorBoundary>;
}
