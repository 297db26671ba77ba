import { useRef, useState } from 'react';
import { useLedger, useLocalization, usePorts, useSettings } from '../../hooks/contexts';
import { useTask } from '../../hooks/useTask';
import { describeError } from '../../i18n/errorText';
import { describeFileError } from '../../i18n/importText';
import { buildImportVocabulary } from '../../i18n/importVocabulary';
import type { ImportKind } from '../../ledger/import/columns/fields';
import { commitImport } from '../../ledger/import/commit';
import { consumePickedFile, pickImportFile } from '../../ledger/import/pickFile';
import { previewImport, type ImportPreview, type ImportRequest } from '../../ledger/import/preview';
import { readImportTables, type ImportTable } from '../../ledger/import/readTables';
import { scaleProgress } from '../../values/task';

/** A file that has been read, the user's choices for it, and the preview that they give. */
export interface ImportDraft extends ImportRequest {
  fileName: string;
  tables: ImportTable[];
  preview: ImportPreview;
}

export type UpdateDraft = (changes: Partial<ImportRequest>) => void;

export function useImport(onImported: () => void) {
  const ledger = useLedger();
  const ports = usePorts();
  const localization = useLocalization();
  const { dateFormat } = useSettings();
  const readTask = useTask();
  const previewTask = useTask();
  const writeTask = useTask();
  const isPicking = useRef(false);
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { t } = localization;

  async function readPickedFile(kind: ImportKind): Promise<void> {
    const file = await pickImportFile(ports);
    if (!file) return;
    await readTask.runTask(async (options) => {
      const bytes = await consumePickedFile(ports, file.path);
      const vocabulary = buildImportVocabulary(localization, dateFormat);
      const tables = await readImportTables(
        bytes,
        { kind, vocabulary },
        scaleProgress(options, 0, 0.5),
      );
      const request = { table: tables[0], choices: {} };
      const preview = await ledger.read(previewImport, request, scaleProgress(options, 0.5, 1));
      setDraft({ fileName: file.fileName, tables, ...request, preview });
    });
  }

  function chooseFile(kind: ImportKind): void {
    if (isPicking.current) return;
    isPicking.current = true;
    setErrorMessage(null);
    readPickedFile(kind)
      .catch((error: unknown) => setErrorMessage(describeFileError(t, error)))
      .finally(() => (isPicking.current = false));
  }

  function updateDraft(changes: Partial<ImportRequest>): void {
    if (!draft) return;
    const nextDraft = { ...draft, ...changes };
    setErrorMessage(null);
    previewTask
      .runTask(async (options) => {
        setDraft({ ...nextDraft, preview: await ledger.read(previewImport, nextDraft, options) });
      })
      .catch((error: unknown) => setErrorMessage(describeError(t, error, 'readFailed')));
  }

  function confirmImport(): void {
    // While a preview is being computed, `draft` does not have the user's last choice yet.
    if (!draft || previewTask.progress !== null) return;
    setErrorMessage(null);
    writeTask
      .runTask(async (options) => {
        await ledger.write(commitImport, draft.preview, options);
        setDraft(null);
        onImported();
      })
      .catch((error: unknown) => setErrorMessage(describeError(t, error, 'writeFailed')));
  }

  function discardDraft(): void {
    setDraft(null);
    setErrorMessage(null);
  }

  return {
    draft,
    errorMessage,
    tasks: { readTask, previewTask, writeTask },
    chooseFile,
    updateDraft,
    confirmImport,
    discardDraft,
  };
}
