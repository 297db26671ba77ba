import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JobStatus } from '../values/enums';
import { AppIcon, type IconName } from './AppIcon';
import { Text } from './Text';
import { layout, RADIUS, SPACING, useAppTheme } from './theme';

interface BadgeProps {
  label: string;
  icon?: IconName;
  colors: { background: string; text: string };
}

function Badge({ label, icon, colors }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: colors.background }]}>
      {icon && <AppIcon name={icon} size={14} color={colors.text} />}
      <Text variant="labelMedium" style={[layout.shrink, { color: colors.text }]}>
        {label}
      </Text>
    </View>
  );
}

export function StatusBadge({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`jobStatus.${status}`)} colors={useAppTheme().statusColors[status]} />;
}

export function OverdueBadge() {
  const { t } = useTranslation();
  const { errorContainer, onErrorContainer } = useAppTheme().colors;
  return (
    <Badge
      label={t('jobs.overdue')}
      icon="clock-alert-outline"
      colors={{ background: errorContainer, text: onErrorContainer }}
    />
  );
}

/** Marks a control that opens the Paywall for a free user. */
export function LockBadge() {
  const { t } = useTranslation();
  const { tertiaryContainer, onTertiaryContainer } = useAppTheme().colors;
  return (
    <Badge
      label={t('common.pro')}
      icon="lock-outline"
      colors={{ background: tertiaryContainer, text: onTertiaryContainer }}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
});
