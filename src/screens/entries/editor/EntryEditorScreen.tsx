import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGate } from '../../../hooks/useGate';
import { useReadOnce } from '../../../hooks/useRead';
import { loadEntryDraft, type EntryDraft } from '../../../ledger/entries/draft';
import type { EntryValues } from '../../../ledger/entries/form';
import type { ScreenProps } from '../../../navigation/routes';
import { ReadView } from '../../../ui/ReadView';
import { EntryEditor } from './EntryEditor';

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const { t } = useTranslation();
  const runGated = useGate();
  const { createdJobId, ...draftParams } = route.params;
  const result = useReadOnce(loadEntryDraft, draftParams);
  const [nextDraft, setNextDraft] = useState<EntryDraft | null>(null);
  const [savedCount, setSavedCount] = useState(0);
  const title = draftParams.entryId ? t('entries.edit') : t('entries.new');

  function startNextEntry({ jobId, type, date }: EntryValues) {
    setNextDraft({ initialValues: { jobId, type, date } });
    setSavedCount(savedCount + 1);
    // At the limit this opens the Paywall before the user types an entry that would be refused.
    runGated('entry', () => undefined);
  }

  return (
    <ReadView result={result} screenTitle={title}>
      {(draft) => (
        <EntryEditor
          key={savedCount}
          title={title}
          draft={nextDraft ?? draft}
          createdJobId={createdJobId}
          followsSavedEntry={savedCount > 0}
          onAddAnother={startNextEntry}
        />
      )}
    </ReadView>
  );
}
