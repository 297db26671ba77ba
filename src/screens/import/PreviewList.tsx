import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabStrip } from '../../ui/TabStrip';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { ColumnsCard } from './ColumnsCard';
import { DefaultJobInput } from './DefaultJobInput';
import { FormatQuestions } from './FormatQuestions';
import { OptionInput } from './OptionInput';
import { PreviewRow, type PreviewItem } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';
import { SignRuleInputs } from './SignRuleInputs';
import type { EntryChoices } from '../../ledger/import/entries/parseEntries';
import type { ImportDraft, UpdateDraft } from './useImport';

const TABS = ['problems', 'newRows', 'existingRows'] as const;

// Otherwise the list would scroll whenever the header above it changes height.
const NO_SCROLL_ANCHORING = { disabled: true };

interface PreviewProps {
  draft: ImportDraft;
  onUpdate: UpdateDraft;
}

function PreviewHeader({ draft, onUpdate }: PreviewProps) {
  const { t } = useTranslation();
  const { fileName, tables, table, choices, preview } = draft;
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
      <PreviewSummary table={table} preview={preview} />
      {preview.kind === 'entries' && (
        <SignRuleInputs rules={preview.interpretation.appliedRules} onChange={updateChoices} />
      )}
      {preview.kind === 'entries' && preview.hasRowsWithoutJob && (
        <DefaultJobInput jobId={choices.jobId} onChange={(jobId) => updateChoices({ jobId })} />
      )}
      {table.format !== 'vcard' && (
        <ColumnsCard table={table} onChange={(mapping) => replaceTable({ ...table, mapping })} />
      )}
    </View>
  );
}

export function PreviewList({ draft, onUpdate }: PreviewProps) {
  const { t } = useTranslation();
  const { preview, table } = draft;
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number] | null>(null);
  const filledTabs = TABS.filter((tab) => preview[tab].length > 0);
  const selectedTab = filledTabs.find((tab) => tab === chosenTab) ?? filledTabs[0];

  const header = (
    <View style={layout.stack}>
      <PreviewHeader draft={draft} onUpdate={onUpdate} />
      {selectedTab && (
        <TabStrip
          tabs={filledTabs.map((tab) => ({
            value: tab,
            label: t(`importing.tabs.${tab}`, { rows: preview[tab].length }),
          }))}
          value={selectedTab}
          onChange={setChosenTab}
        />
      )}
    </View>
  );

  return (
    <FlashList<PreviewItem>
      data={selectedTab ? preview[selectedTab] : []}
      keyExtractor={(item) => String(item.rowNumber)}
      renderItem={({ item }) => <PreviewRow item={item} table={table} />}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
    />
  );
}
