import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePagedRead } from '../../hooks/useRead';
import { joinDetails } from '../../i18n/textDirection';
import { toImageValue } from '../../ledger/photos/form';
import { listPhotos, type Photo } from '../../ledger/photos/queries';
import { useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from './Thumbnail';

const MIN_WIDTH_FOR_THREE_COLUMNS = 340;

function PhotoTile({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const title = joinDetails([
    photo.caption,
    photo.referenceLabel,
    photo.entryId && t('entries.receipt'),
  ]);
  return (
    <Touchable
      style={styles.tile}
      onPress={() => navigation.navigate('PhotoViewer', { jobId: photo.jobId, photoId: photo.id })}
    >
      <Thumbnail image={toImageValue(photo.filePath)} />
      {title !== '' && (
        <Text variant="bodyMedium" numberOfLines={2}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

export function JobPhotosTab({ jobId, onCreate }: { jobId: string; onCreate: () => void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const result = usePagedRead(listPhotos, { jobId });
  return (
    <View style={styles.grid}>
      <PagedList
        result={result}
        numColumns={width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3}
        ItemSeparatorComponent={null}
        renderRow={(photo) => <PhotoTile photo={photo} />}
        emptyState={
          <EmptyState
            icon="camera-outline"
            message={t('photos.empty')}
            action={{ label: t('photos.new'), onPress: onCreate }}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: SPACING.md },
  tile: {
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
  },
});
