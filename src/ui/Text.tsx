import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { orientText } from '../i18n/textDirection';
import { LAYOUT_DIRECTION } from './layoutDirection';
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

export function Text({
  variant = 'bodyLarge',
  tone = 'normal',
  style,
  children,
  ...props
}: TextProps) {
  const { fonts, colors } = useAppTheme();
  return (
    <NativeText
      {...props}
      style={[styles.text, fonts[variant], { color: colors[TONE_COLORS[tone]] }, style]}
    >
      {typeof children === 'string' ? orientText(children, LAYOUT_DIRECTION) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: LAYOUT_DIRECTION },
});
