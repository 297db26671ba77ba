import { StyleSheet } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import { usePagedRead } from '../../hooks/useRead';
import { joinDetails } from '../../i18n/textDirection';
import { listNotes, type Note } from '../../ledger/notes/queries';
import { useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_PREVIEW_LINES = 12;

function NoteRow({ note }: { note: Note }) {
  const { t, formatTimestamp } = useLocalization();
  const navigation = useStackNavigation();
  const isEdited = note.updatedAt !== note.createdAt;
  return (
    <Touchable
      style={[layout.gutter, styles.row]}
      onPress={() => navigation.navigate('NoteEditor', { jobId: note.jobId, noteId: note.id })}
    >
      <Text numberOfLines={MAX_PREVIEW_LINES}>{note.body}</Text>
      <Text variant="bodyMedium" tone="muted">
        {joinDetails([
          formatTimestamp(note.createdAt),
          isEdited && t('notes.editedAt', { time: formatTimestamp(note.updatedAt) }),
        ])}
      </Text>
    </Touchable>
  );
}

export function JobNotesTab({ jobId, onCreate }: { jobId: string; onCreate: () => void }) {
  const { t } = useLocalization();
  const result = usePagedRead(listNotes, { jobId });
  return (
    <PagedList
      result={result}
      renderRow={(note) => <NoteRow note={note} />}
      emptyState={
        <EmptyState
          icon="note-text-outline"
          message={t('notes.empty')}
          action={{ label: t('notes.new'), onPress: onCreate }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, gap: SPACING.xs },
});
