import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { IS_RTL } from './layoutDirection';
import { layout } from './theme';

/** From the start of the first tap to the start of the second. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
const BLOCKED_RADIUS = 32;

interface TapPosition {
  start: number;
  top: number;
}

const [BlockTapContext, useBlockTap] = createRequiredContext<() => void>('DoubleTapGuard');

/** Discards the second half of a double tap whose first half mounts or unmounts the caller. */
export function useDoubleTapGuard(): void {
  const blockSecondTap = useBlockTap();
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, [blockSecondTap]);
}

/**
 * Without this, a double tap on "Delete job" would also confirm the dialog that opens under the
 * finger. Only the tapped position is blocked, so a quick tap elsewhere still works.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const rootRef = useRef<View>(null);
  const rootBounds = useRef({ left: 0, top: 0, right: 0 });
  const recentPosition = useRef<TapPosition | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [blockedPosition, setBlockedPosition] = useState<TapPosition | null>(null);
  const blockSecondTap = useCallback(() => setBlockedPosition(recentPosition.current), []);
  useEffect(() => () => clearTimeout(timer.current), []);

  function measureRoot(): void {
    rootRef.current?.measure((_x, _y, width, _height, left, top) => {
      rootBounds.current = { left, top, right: left + width };
    });
  }

  /** Returns false, so that the touch still reaches its target. */
  function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const { left, top, right } = rootBounds.current;
    recentPosition.current = { start: IS_RTL ? right - pageX : pageX - left, top: pageY - top };
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      recentPosition.current = null;
      setBlockedPosition(null);
    }, DOUBLE_TAP_TIMEOUT_MS);
    setBlockedPosition(null);
    return false;
  }

  return (
    <View ref={rootRef} onLayout={measureRoot} style={layout.fill}>
      <View onStartShouldSetResponderCapture={recordTap} style={layout.fill}>
        <BlockTapContext value={blockSecondTap}>{children}</BlockTapContext>
      </View>
      {blockedPosition && <View collapsable={false} style={[styles.blocker, blockedPosition]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: 2 * BLOCKED_RADIUS,
    height: 2 * BLOCKED_RADIUS,
    margin: -BLOCKED_RADIUS,
  },
});
