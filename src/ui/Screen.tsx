import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import type { Action } from './Button';
import { useDoubleTapGuard } from './DoubleTapGuard';
import { MessageBar } from './feedback/MessageBar';
import { PinnedContent } from './fontScale';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { layout, MAX_PINNED_FONT_SCALE, SPACING, useAppTheme } from './theme';

export interface ScreenLayoutProps extends Omit<ScreenHeaderProps, 'onBack'> {
  /** Shown as a floating button. */
  mainAction?: Action;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  hidesUndo?: boolean;
  children: ReactNode;
}

const ALL_EDGES: Edge[] = ['top', 'left', 'right', 'bottom'];
// The tab bar applies the bottom inset.
const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({
  mainAction,
  footer,
  hidesUndo,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBackButton = !isTab && navigation.canGoBack();
  useDoubleTapGuard();

  return (
    <KeyboardSafeView>
      <SafeAreaView
        edges={isTab ? TAB_EDGES : ALL_EDGES}
        style={[layout.fill, layout.contentColumn]}
      >
        <ScreenHeader
          {...headerProps}
          onBack={hasBackButton ? () => navigation.goBack() : undefined}
        />
        <View style={layout.fill}>
          {children}
          {mainAction && (
            <FAB
              icon={mainAction.icon ?? 'plus'}
              label={mainAction.label}
              color={colors.onPrimary}
              labelMaxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              onPress={() => mainAction.onPress()}
              style={[styles.floatingAction, { backgroundColor: colors.primary }]}
            />
          )}
        </View>
        <PinnedContent>
          <MessageBar hidesUndo={hidesUndo} />
          {footer && (
            <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
          )}
        </PinnedContent>
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  floatingAction: { position: 'absolute', end: SPACING.lg, bottom: SPACING.lg },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    gap: SPACING.sm,
  },
});
