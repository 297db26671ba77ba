import { useTranslation } from 'react-i18next';
import { FREE_LIMITS, isLimitedRecord, type GatedAction } from '../../ledger/plan/rules';
import { Notice } from '../../ui/Notice';

/** Says why the Paywall opened. */
export function BlockedActionNotice({ action }: { action: GatedAction }) {
  const { t } = useTranslation();
  const message = isLimitedRecord(action)
    ? t(`errors.${action}LimitReached`, { limit: FREE_LIMITS[action] })
    : t(`paywall.reasons.${action}`);
  return <Notice message={message} />;
}
