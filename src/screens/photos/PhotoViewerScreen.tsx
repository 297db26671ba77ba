import { useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import { useDelete } from '../../hooks/useDelete';
import { useRead } from '../../hooks/useRead';
import { joinDetails } from '../../i18n/textDirection';
import { deletePhoto } from '../../ledger/photos/commands';
import { toImageValue } from '../../ledger/photos/form';
import { getPhotoDetail, type PhotoDetail } from '../../ledger/photos/queries';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { ImageViewer } from './ImageViewer';

function PhotoCaption({ photo }: { photo: PhotoDetail }) {
  const { t, formatDay } = useLocalization();
  const navigation = useStackNavigation();
  const { caption, referenceLabel, takenAt, entryId } = photo;
  return (
    <ScrollView style={styles.caption} contentContainerStyle={layout.gutter}>
      {caption !== null && <Text>{caption}</Text>}
      <View style={layout.splitRow}>
        <Text variant="bodyMedium" tone="muted" style={layout.shrink}>
          {joinDetails([
            entryId && t('entries.receipt'),
            referenceLabel,
            takenAt && formatDay(takenAt),
          ])}
        </Text>
        {entryId !== null && (
          <Button
            label={t('entries.edit')}
            onPress={() => navigation.navigate('EntryEditor', { entryId })}
          />
        )}
      </View>
    </ScrollView>
  );
}

function PhotoViewer({
  photo,
  onSelect,
}: {
  photo: PhotoDetail;
  onSelect: (photoId: string) => void;
}) {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const confirmAndDelete = useDelete(deletePhoto);
  const { id: photoId, jobId, previousPhotoId, nextPhotoId } = photo;

  async function requestDeletion() {
    if (await confirmAndDelete(photoId, { title: t('photos.deleteTitle') })) navigation.goBack();
  }

  return (
    <Screen
      title={t('photos.position', { position: photo.index + 1, total: photo.photoCount })}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('photos.edit'),
          onPress: () => navigation.navigate('PhotoEditor', { jobId, photoId }),
        },
        {
          icon: 'delete-outline',
          label: t('photos.delete'),
          onPress: () => void requestDeletion(),
        },
      ]}
    >
      <ImageViewer
        image={toImageValue(photo.filePath)}
        onPrevious={previousPhotoId ? () => onSelect(previousPhotoId) : undefined}
        onNext={nextPhotoId ? () => onSelect(nextPhotoId) : undefined}
      >
        <PhotoCaption photo={photo} />
      </ImageViewer>
    </Screen>
  );
}

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { t } = useLocalization();
  const result = useRead(getPhotoDetail, route.params.photoId);
  // The iOS back gesture would take over a swipe to the previous photo.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return (
    <ReadView result={result} screenTitle={t('photos.photo')}>
      {(photo) => (
        <PhotoViewer photo={photo} onSelect={(photoId) => navigation.setParams({ photoId })} />
      )}
    </ReadView>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 0, maxHeight: '30%', marginTop: SPACING.md },
});
