import { useEffect, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '../DoubleTapGuard';
import { KeyboardSafeView } from '../KeyboardSafeView';
import { RADIUS, SPACING, useAppTheme } from '../theme';
import { useOverlayRegistration } from './OverlayHost';

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  ignoresBackdropPress?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useAndroidBackButton(onPress: () => void, isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress, isEnabled]);
}

/**
 * A modal bottom sheet, open while it is mounted. It uses a portal rather than a native Modal,
 * because iOS cannot present a picker or share sheet while a Modal is being dismissed.
 */
export function Overlay({ label, onDismiss, ignoresBackdropPress, style, children }: OverlayProps) {
  const { colors } = useAppTheme();
  const isTopmost = useOverlayRegistration();
  useAndroidBackButton(onDismiss, isTopmost);
  useDoubleTapGuard();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardSafeView>
        <SafeAreaView
          edges={['top']}
          aria-hidden={!isTopmost}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={ignoresBackdropPress}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            collapsable={false}
            aria-label={label}
            onAccessibilityEscape={onDismiss}
            style={[styles.sheet, { backgroundColor: colors.elevation.level3 }, style]}
          >
            <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.content}>
              {children}
            </SafeAreaView>
          </View>
        </SafeAreaView>
      </KeyboardSafeView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    marginTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  content: { flexGrow: 1, flexShrink: 1 },
});
