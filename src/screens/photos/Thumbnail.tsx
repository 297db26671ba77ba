import { StyleSheet, View } from 'react-native';
import type { ImageValue } from '../../ledger/photos/form';
import { RADIUS, useAppTheme } from '../../ui/theme';
import { PhotoImage } from './PhotoImage';

/** A square as wide as its parent. */
export function Thumbnail({ image }: { image: ImageValue }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      <PhotoImage image={image} isThumbnail />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
});
