import type { FallbackProps } from 'react-error-boundary';
import { RecoveryScreen } from '../screens/backup/RecoveryScreen';
import { FeedbackProvider } from '../ui/feedback/FeedbackProvider';
import { LocalizationProvider } from './LocalizationProvider';

// The user's settings are in the ledger that cannot be read. This screen shows no amounts.
const FALLBACK_SETTINGS = {
  language: 'system',
  dateFormat: 'system',
  numberStyle: 'system',
  currencyCode: 'USD',
  minorDigits: 2,
} as const;

export function Recovery({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <LocalizationProvider settings={FALLBACK_SETTINGS}>
      <FeedbackProvider>
        <RecoveryScreen error={error} onReopen={resetErrorBoundary} />
      </FeedbackProvider>
    </LocalizationProvider>
  );
}
