import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { StyleSheet } from 'react-native';
import { IS_RTL } from './layoutDirection';

export type IconName = MaterialDesignIconsIconName;

/** These point along the text, so a right-to-left layout mirrors them. */
const DIRECTIONAL_ICONS: string[] = [
  'arrow-left',
  'chart-bar',
  'chevron-left',
  'chevron-right',
  'format-list-bulleted',
  'note-text-outline',
  'open-in-new',
  'send-outline',
  'sort',
] satisfies IconName[];

interface AppIconProps {
  name: string;
  color?: string;
  size?: number;
}

/** A decorative icon. It is hidden from screen readers, so its control must carry the name. */
export function AppIcon({ name, color, size = 24 }: AppIconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name as IconName}
      color={color}
      size={size}
      style={[{ lineHeight: size }, IS_RTL && DIRECTIONAL_ICONS.includes(name) && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
