import {
  I18nManager,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useAppTheme, type AppTheme } from './theme';

const TONE_COLORS = {
  normal: 'onSurface',
  muted: 'onSurfaceVariant',
  primary: 'primary',
  owed: 'owed',
  error: 'error',
} as const;

export interface TextProps extends NativeTextProps {
  variant?: `${Exclude<keyof AppTheme['fonts'], 'default'>}`;
  tone?: keyof typeof TONE_COLORS;
}

export function Text({ variant = 'bodyLarge', tone = 'normal', style, ...props }: TextProps) {
  const { fonts, colors } = useAppTheme();
  return (
    <NativeText
      {...props}
      style={[styles.text, fonts[variant], { color: colors[TONE_COLORS[tone]] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: I18nManager.getConstants().isRTL ? 'rtl' : 'ltr' },
});
