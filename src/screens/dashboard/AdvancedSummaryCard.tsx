import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntitlement } from '../../hooks/contexts';
import { useGate } from '../../hooks/useGate';
import { useStackNavigation } from '../../navigation/routes';
import { LockBadge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import type { Period } from '../../values/period';
import { LinkLabel } from './LinkLabel';

export function AdvancedSummaryCard({ period }: { period: Period }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isPro } = useEntitlement();
  const runGated = useGate();
  const openSummary = () => navigation.navigate('AdvancedSummary', { period });
  return (
    <Card onPress={() => runGated('advancedSummary', openSummary)}>
      <LinkLabel label={t('advancedSummary.title')} />
      <View style={layout.splitRow}>
        <Text style={layout.shrink}>{t('advancedSummary.hint')}</Text>
        {!isPro && <LockBadge />}
      </View>
    </Card>
  );
}
