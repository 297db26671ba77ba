import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from './theme';

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Caps the font scale of the Text inside it, for content that cannot scroll away. */
export function PinnedContent({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Whether the system font is too large for text in side-by-side columns. */
export function useHasLargeFont(): boolean {
  return useWindowDimensions().fontScale > MAX_PINNED_FONT_SCALE;
}
