import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { StyleSheet } from 'react-native';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: string;
  color?: string;
  size?: number;
  /** 'rtl' mirrors the glyph. */
  direction?: 'ltr' | 'rtl';
}

/** A decorative icon. It is hidden from screen readers, so its control must carry the name. */
export function AppIcon({ name, color, size = 24, direction }: AppIconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name as IconName}
      color={color}
      size={size}
      style={[{ lineHeight: size }, direction === 'rtl' && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
