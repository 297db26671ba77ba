import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGate } from '../../hooks/useGate';
import type { ImageValue } from '../../ledger/photos/form';
import type { PhotoSource } from '../../ports/photoPicker';
import { Button } from '../../ui/Button';
import { Overlay } from '../../ui/dialogs/Overlay';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ImageViewer } from './ImageViewer';
import { Thumbnail } from './Thumbnail';
import { usePhotoPicker } from './usePhotoPicker';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
] as const;

interface ImageInputProps {
  label: string;
  image: ImageValue;
  /** Checks the free plan's photo limit before the picker opens. */
  checksLimit?: boolean;
  onChange: (image: ImageValue) => void;
}

function ImagePreview({ label, image }: Pick<ImageInputProps, 'label' | 'image'>) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const closeViewer = () => setIsViewerOpen(false);
  return (
    <>
      <Touchable style={styles.preview} onPress={() => setIsViewerOpen(true)}>
        <Thumbnail image={image} />
      </Touchable>
      {isViewerOpen && (
        <Overlay label={label} style={layout.fill} onDismiss={closeViewer}>
          <ScreenHeader autoFocus title={label} onClose={closeViewer} />
          <ImageViewer image={image} />
        </Overlay>
      )}
    </>
  );
}

/** An image has to be removed before another is picked, so that none is replaced by accident. */
export function ImageInput({ label, image, checksLimit, onChange }: ImageInputProps) {
  const { t } = useTranslation();
  const runGated = useGate();
  const pickPhoto = usePhotoPicker((path) => onChange({ kind: 'picked', path }));

  function openPicker(source: PhotoSource) {
    if (checksLimit) runGated('photo', () => pickPhoto(source));
    else pickPhoto(source);
  }

  return (
    <FieldFrame isGroup label={label}>
      <View role="group" aria-label={label} style={layout.wrapRow}>
        {image.kind === 'none' ? (
          SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              mode="tonal"
              icon={icon}
              label={t(`photos.source.${source}`)}
              style={layout.grow}
              onPress={() => openPicker(source)}
            />
          ))
        ) : (
          <>
            <ImagePreview label={label} image={image} />
            <Button
              isDestructive
              label={t('photos.removeImage')}
              onPress={() => onChange({ kind: 'none' })}
            />
          </>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { width: 128 },
});
