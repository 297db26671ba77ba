import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import type { TabParams } from '../navigation/routes';
import { AppIcon, type IconName } from '../ui/AppIcon';
import { Text } from '../ui/Text';
import { layout, SPACING, useAppTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const EDGES: Edge[] = ['left', 'right', 'bottom'];

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Dashboard: 'view-dashboard-outline',
  Jobs: 'briefcase-outline',
  Clients: 'account-multiple-outline',
  Search: 'magnify',
  Settings: 'cog-outline',
};

type TabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'>;

/** Each tab is as wide as its label needs; equal widths would clip long translations at 320 dp. */
export const TabBar = memo(function TabBar({ state, navigation }: TabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <SafeAreaView edges={EDGES} style={{ backgroundColor: colors.elevation.level2 }}>
      <View role="tablist" style={[layout.contentColumn, styles.tabs]}>
        {state.routes.map((route, index) => {
          const tabName = route.name as keyof TabParams;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              // The labels have a fixed size, so iOS enlarges them on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${tabName}`)}
              onPress={() => navigation.navigate(tabName)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  isSelected && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <AppIcon
                  name={TAB_ICONS[tabName]}
                  color={isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant}
                />
              </View>
              <Text
                variant="labelMedium"
                tone={isSelected ? 'normal' : 'muted'}
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {t(`tabs.${tabName}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  indicator: {
    width: 52,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { letterSpacing: 0 },
});
