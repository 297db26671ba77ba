import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRO_FEATURES } from '../../ledger/plan/rules';
import { AppIcon } from '../../ui/AppIcon';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { layout, useAppTheme } from '../../ui/theme';

const BENEFITS = ['records', ...PRO_FEATURES] as const;

export function BenefitList() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={layout.row}>
          <AppIcon name="check" size={20} color={colors.primary} />
          <Text style={layout.fill}>{t(`paywall.benefits.${benefit}`)}</Text>
        </View>
      ))}
    </Card>
  );
}
