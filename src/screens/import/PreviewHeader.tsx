import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EntryChoices } from '../../ledger/import/entries/parseEntries';
import { hasUnansweredQuestion } from '../../ledger/import/preview';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { ColumnsCard } from './ColumnsCard';
import { DefaultJobInput } from './DefaultJobInput';
import { FormatQuestions } from './FormatQuestions';
import { OptionInput } from './OptionInput';
import { PreviewSummary } from './PreviewSummary';
import { SignRuleInputs } from './SignRuleInputs';
import type { ImportDraft, UpdateDraft } from './useImport';

export interface PreviewProps {
  draft: ImportDraft;
  onUpdate: UpdateDraft;
}

export function PreviewHeader({ draft, onUpdate }: PreviewProps) {
  const { t } = useTranslation();
  const { fileName, tables, table, choices, preview } = draft;
  const isAnswered = !hasUnansweredQuestion(preview, choices);
  const updateChoices = (changes: EntryChoices) =>
    onUpdate({ choices: { ...choices, ...changes } });
  // The answers about formats and signs were given for other columns.
  const replaceTable = (nextTable = table) =>
    onUpdate({
      table: nextTable,
      choices: { jobId: choices.jobId, defaultType: choices.defaultType },
    });

  return (
    <View style={[layout.gutter, layout.stack]}>
      <Text tone="muted">{fileName}</Text>
      {tables.length > 1 && (
        <OptionInput
          label={t('importing.sheet')}
          options={tables.map(({ sheetName }) => ({ value: sheetName, label: sheetName }))}
          value={table.sheetName}
          onSelect={(name) => replaceTable(tables.find(({ sheetName }) => sheetName === name))}
        />
      )}
      {preview.kind === 'entries' && (
        <FormatQuestions
          table={table}
          interpretation={preview.interpretation}
          choices={choices}
          onChange={updateChoices}
        />
      )}
      {isAnswered && <PreviewSummary table={table} preview={preview} />}
      {isAnswered && preview.kind === 'entries' && (
        <>
          <SignRuleInputs interpretation={preview.interpretation} onChange={updateChoices} />
          {preview.hasRowsWithoutJob && (
            <DefaultJobInput jobId={choices.jobId} onChange={(jobId) => updateChoices({ jobId })} />
          )}
        </>
      )}
      {table.format !== 'vcard' && (
        <ColumnsCard table={table} onChange={(mapping) => replaceTable({ ...table, mapping })} />
      )}
    </View>
  );
}
