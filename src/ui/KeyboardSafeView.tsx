import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardTop } from '../hooks/useKeyboardTop';
import { layout } from './theme';

/**
 * Shrinks its content to stay above the keyboard, also on Android, where an edge-to-edge window is
 * not resized. It must start at the top of the window, and `children` must apply the safe area.
 *
 * KeyboardAvoidingView misses a keyboard that is already open when it mounts, and leaves the
 * bottom inset as a gap above the keyboard.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }) {
  const keyboardTop = useKeyboardTop();
  const safeAreaBottom = useSafeAreaFrame().height - useSafeAreaInsets().bottom;
  const [viewHeight, setViewHeight] = useState(0);

  const contentBottom = Math.min(viewHeight, safeAreaBottom);
  const paddingBottom = keyboardTop === null ? 0 : Math.max(contentBottom - keyboardTop, 0);
  return (
    <View
      onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
      style={[layout.fill, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
