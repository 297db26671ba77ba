import { useTranslation } from 'react-i18next';
import { usePorts } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import type { StoreLinks } from '../../ports/purchases';

/** Returns a function that opens one of the store's links outside the app. */
export function useStoreLink(): (name: keyof StoreLinks) => void {
  const { t } = useTranslation();
  const { device, purchases } = usePorts();
  const { showError } = useFeedback();
  return (name) => {
    device.openUrl(purchases.links[name]).catch(() => showError(t('contact.noApp')));
  };
}
