import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../ui/AppIcon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useAppTheme } from '../../ui/theme';

export function WelcomeBanner() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.banner}>
      <View style={[styles.mark, { backgroundColor: colors.primary }]}>
        <AppIcon name="hammer-wrench" size={48} color={colors.onPrimary} />
      </View>
      <Text role="heading" variant="headlineSmall" style={styles.centered}>
        {t('onboarding.title')}
      </Text>
      <Text tone="muted" style={styles.centered}>
        {t('onboarding.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  mark: { padding: SPACING.lg, marginBottom: SPACING.md, borderRadius: RADIUS.dialog },
  centered: { textAlign: 'center' },
});
