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

const MIN_COLUMN_WIDTH = 112;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;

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

/** FlashList's own columns are positioned from the left; a flex row follows the layout direction. */
function groupIntoRows(photos: Photo[], columnCount: number) {
  return photos.flatMap(({ id }, index) =>
    index % columnCount === 0 ? { id, photos: photos.slice(index, index + columnCount) } : [],
  );
}

export function JobPhotosTab({ jobId, onCreate }: { jobId: string; onCreate: () => void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const result = usePagedRead(listPhotos, { jobId });
  const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.min(Math.max(fittingColumnCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);
  return (
    <View style={styles.grid}>
      <PagedList
        result={{ ...result, data: result.data && groupIntoRows(result.data, columnCount) }}
        ItemSeparatorComponent={null}
        renderRow={({ photos }) => (
          <View style={styles.row}>
            {photos.map((photo) => (
              <View key={photo.id} style={{ width: `${100 / columnCount}%` }}>
                <PhotoTile photo={photo} />
              </View>
            ))}
          </View>
        )}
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
  row: { flexDirection: 'row' },
  tile: {
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
  },
});
