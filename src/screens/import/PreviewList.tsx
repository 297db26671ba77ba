import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasUnansweredQuestion } from '../../ledger/import/preview';
import { TabStrip } from '../../ui/TabStrip';
import { layout } from '../../ui/theme';
import { PreviewHeader, type PreviewProps } from './PreviewHeader';
import { PreviewRow, type PreviewItem } from './PreviewRow';

const TABS = ['problems', 'newRows', 'existingRows'] as const;

// Otherwise the list would scroll whenever the header above it changes height.
const NO_SCROLL_ANCHORING = { disabled: true };

export function PreviewList({ draft, onUpdate }: PreviewProps) {
  const { t } = useTranslation();
  const { preview, table, choices } = draft;
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number] | null>(null);
  const filledTabs = hasUnansweredQuestion(preview, choices)
    ? []
    : TABS.filter((tab) => preview[tab].length > 0);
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
