import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { FeedbackProvider } from '../ui/feedback/FeedbackProvider';
import { LAYOUT_DIRECTION } from '../ui/layoutDirection';
import { useAppTheme, type AppTheme } from '../ui/theme';

function toNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.elevation.level2,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

/** Overlays are hosted inside the container, so their content can use navigation hooks. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={LAYOUT_DIRECTION}
      documentTitle={{ enabled: false }}
    >
      <FeedbackProvider>{children}</FeedbackProvider>
    </NavigationContainer>
  );
}
