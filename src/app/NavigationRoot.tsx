import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { I18nManager } from 'react-native';
import { FeedbackProvider } from '../ui/feedback/FeedbackProvider';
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
      direction={I18nManager.isRTL ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <FeedbackProvider>{children}</FeedbackProvider>
    </NavigationContainer>
  );
}
