import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntitlement } from '../../hooks/contexts';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useStoreLink } from './useStoreLink';

export function PurchaseTerms() {
  const { t } = useTranslation();
  const { productId } = useEntitlement();
  const openStoreLink = useStoreLink();
  return (
    <View>
      {productId !== 'lifetime' && (
        <Text variant="bodyMedium" tone="muted">
          {t('paywall.renewal')}
        </Text>
      )}
      <View style={layout.wrapRow}>
        <Button
          label={t('paywall.terms')}
          style={layout.grow}
          onPress={() => openStoreLink('termsUrl')}
        />
        <Button
          label={t('paywall.privacy')}
          style={layout.grow}
          onPress={() => openStoreLink('privacyUrl')}
        />
      </View>
    </View>
  );
}
