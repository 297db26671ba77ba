import { useTranslation } from 'react-i18next';
import { usePorts } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import type { IconName } from '../../ui/AppIcon';
import { ListRow } from '../../ui/ListRow';
import { buildEmailUrl, buildPhoneUrl } from '../../values/contactUrls';

type ContactKind = 'phone' | 'email' | 'address';

const CONTACT_ICONS: Record<ContactKind, IconName> = {
  phone: 'phone-outline',
  email: 'email-outline',
  address: 'map-marker-outline',
};

/** Opens the dialler, the mail app or the map. Renders nothing without a value. */
export function ContactRow({ kind, value }: { kind: ContactKind; value: string | null }) {
  const { t } = useTranslation();
  const { device } = usePorts();
  const { showError } = useFeedback();
  if (value === null) return null;

  const openContact = () => {
    if (kind === 'address') return device.openMap(value);
    return device.openUrl(kind === 'phone' ? buildPhoneUrl(value) : buildEmailUrl(value));
  };

  return (
    <ListRow
      role="link"
      aria-label={t(`contact.${kind}`, { value })}
      icon={CONTACT_ICONS[kind]}
      title={value}
      onPress={() => void openContact().catch(() => showError(t('contact.noApp')))}
    />
  );
}
