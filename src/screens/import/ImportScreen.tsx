import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportKind } from '../../ledger/import/columns/fields';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ProgressDialog } from '../../ui/dialogs/ProgressDialog';
import { ChoiceInput } from '../../ui/fields/ChoiceField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { PreviewActions } from './PreviewActions';
import { PreviewList } from './PreviewList';
import { useImport } from './useImport';

/** A smaller table is previewed so quickly that a progress dialog would only flicker. */
const MIN_ROW_COUNT_FOR_PROGRESS = 1000;

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ImportKind>(route.params.kind ?? 'clients');
  const { draft, errorMessage, tasks, ...actions } = useImport(() => navigation.goBack());

  const footer = (
    <>
      {errorMessage && <Notice isError message={errorMessage} />}
      {draft ? (
        <PreviewActions
          draft={draft}
          onConfirm={actions.confirmImport}
          onCancel={actions.discardDraft}
        />
      ) : (
        <Button
          mode="filled"
          icon="file-outline"
          label={t('importing.chooseFile')}
          onPress={() => actions.chooseFile(kind)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('importing.title')} footer={footer} hidesUndo>
      {draft ? (
        <PreviewList draft={draft} onUpdate={actions.updateDraft} />
      ) : (
        <ScrollContent>
          <ChoiceInput
            label={t('importing.kind')}
            hint={t(`importing.hint.${kind}`)}
            options={[
              { value: 'clients', label: t('tabs.Clients') },
              { value: 'entries', label: t('entries.title') },
            ]}
            value={kind}
            onSelect={setKind}
          />
          <Notice message={t('importing.previewFirst')} />
        </ScrollContent>
      )}
      <ProgressDialog title={t('importing.reading')} task={tasks.readTask} />
      {draft && draft.table.rows.length >= MIN_ROW_COUNT_FOR_PROGRESS && (
        <ProgressDialog title={t('importing.reading')} task={tasks.previewTask} />
      )}
      <ProgressDialog title={t('importing.saving')} task={tasks.writeTask} />
    </Screen>
  );
}
