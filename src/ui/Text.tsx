import { useContext } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { orientText } from '../i18n/textDirection';
import { MaxFontScaleContext } from './fontScale';
import { IS_RTL, LAYOUT_DIRECTION } from './layoutDirection';
import { lightTheme, useAppTheme, type AppTheme } from './theme';

/** Headings start large, and at the full scale a single word would not fit on a line. */
const MAX_HEADING_FONT_SCALE = 1.6;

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
  const isHeadingSize = fonts[variant].fontSize >= fonts.titleLarge.fontSize;
  const maxFontScale =
    useContext(MaxFontScaleContext) ?? (isHeadingSize ? MAX_HEADING_FONT_SCALE : undefined);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        variantStyles[variant],
        styles.startAligned,
        IS_RTL ? styles.rightToLeft : styles.leftToRight,
        { color: colors[TONE_COLORS[tone]] },
        style,
      ]}
    >
      {typeof children === 'string' ? orientText(children, LAYOUT_DIRECTION) : children}
    </NativeText>
  );
}

// Both themes have the same fonts.
const variantStyles = StyleSheet.create({ ...lightTheme.fonts });

const styles = StyleSheet.create({
  // Both phones mirror 'left' with the layout, whatever the script of the text.
  startAligned: { textAlign: Platform.select({ native: 'left' }) },
  leftToRight: { writingDirection: 'ltr' },
  // Letter spacing would separate the joined letters of Arabic script.
  rightToLeft: { writingDirection: 'rtl', letterSpacing: 0 },
});
