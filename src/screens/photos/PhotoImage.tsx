import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useLedger, usePorts } from '../../hooks/contexts';
import type { ImageValue } from '../../ledger/photos/form';
import { findImageUri } from '../../ledger/photos/imageFiles';
import { AppIcon } from '../../ui/AppIcon';
import { Text } from '../../ui/Text';
import { SPACING, useAppTheme } from '../../ui/theme';

function ImagePlaceholder({ isFileMissing }: { isFileMissing?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = isFileMissing ? colors.onErrorContainer : colors.onSurfaceVariant;
  const backgroundColor = isFileMissing ? colors.errorContainer : colors.surfaceVariant;
  return (
    <View style={[styles.image, styles.placeholder, { backgroundColor }]}>
      <AppIcon name={isFileMissing ? 'image-broken-variant' : 'image-off-outline'} color={color} />
      <Text variant="labelMedium" maxFontSizeMultiplier={1.2} style={[styles.label, { color }]}>
        {isFileMissing ? t('photos.fileMissing') : t('photos.noImage')}
      </Text>
    </View>
  );
}

interface PhotoImageProps {
  image: ImageValue;
  /** Crops to fill the parent, and makes Android decode the file at the displayed size. */
  isThumbnail?: boolean;
}

/** Fills its parent with the image, or with a placeholder that says why there is none. */
export function PhotoImage({ image, isThumbnail }: PhotoImageProps) {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { files } = usePorts();
  // A URI rather than a flag, because the grid recycles this component for other photos.
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  // Not `useRead`: thumbnails must neither delay queries nor reload after each commit.
  const { data: uri, isPending } = useQuery({
    queryKey: ['image', image],
    queryFn: () => findImageUri({ files, directory: ledger.getDirectory() }, image),
  });

  if (image.kind === 'none') return <ImagePlaceholder />;
  if (isPending) return null;
  if (!uri || uri === unreadableUri) return <ImagePlaceholder isFileMissing />;
  return (
    <Image
      source={{ uri }}
      aria-label={t('photos.photo')}
      accessibilityIgnoresInvertColors
      resizeMode={isThumbnail ? 'cover' : 'contain'}
      resizeMethod={isThumbnail ? 'resize' : 'scale'}
      onError={() => setUnreadableUri(uri)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  label: { textAlign: 'center' },
});
