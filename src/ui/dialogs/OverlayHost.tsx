import {
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { layout } from '../theme';

type OverlayStack = [overlayIds: string[], setOverlayIds: Dispatch<SetStateAction<string[]>>];

const [OverlayStackContext, useOverlayStack] = createRequiredContext<OverlayStack>('OverlayStack');

/** Registers an open overlay, and returns whether no other overlay covers it. */
export function useOverlayRegistration(): boolean {
  const overlayId = useId();
  const [overlayIds, setOverlayIds] = useOverlayStack();
  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);
  return !overlayIds.slice(0, -1).includes(overlayId);
}

/** Renders overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const overlayStack = useState<string[]>([]);
  const [overlayIds] = overlayStack;
  return (
    <OverlayStackContext value={overlayStack}>
      <DoubleTapGuard>
        <Portal.Host>
          <View aria-hidden={overlayIds.length > 0} collapsable={false} style={layout.fill}>
            {children}
          </View>
        </Portal.Host>
      </DoubleTapGuard>
    </OverlayStackContext>
  );
}
