import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Returns the props of a View that takes the screen reader's focus when it mounts. */
export function useInitialFocus(isEnabled = true) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, []);
  return isEnabled ? ({ ref, accessible: true, tabIndex: -1 } as const) : {};
}
