import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in a background render after the first paint. Use it only for the end of a
 * scroll view, where the content is usually off screen and mounting it shifts no other view.
 */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isInitialRender = useDeferredValue(false, true);
  return isInitialRender ? null : children;
}
