import { useState } from 'react';
import { View } from 'react-native';
import { useEntitlement, useLocalization, useToday } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { useGate } from '../../hooks/useGate';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { describeRange } from '../../i18n/periodText';
import { exportRecords } from '../../ledger/export/exportRecords';
import {
  EXPORT_DATASETS,
  type ExportDataset,
  type ExportRequest,
} from '../../ledger/export/exportRequest';
import {
  isFreeExport,
  isFreeExportDataset,
  FREE_EXPORT_PERIOD,
} from '../../ledger/plan/exportRules';
import type { ScreenProps } from '../../navigation/routes';
import { LockBadge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { OptionList } from '../../ui/dialogs/OptionDialog';
import { CheckboxRow } from '../../ui/fields/CheckboxField';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import type { Period } from '../../values/period';
import { ShareScreen } from './ShareScreen';
import { useShareTask } from './useShareTask';

const DATASET_LABEL_KEYS = {
  entries: 'entries.title',
  jobs: 'tabs.Jobs',
  clients: 'tabs.Clients',
  all: 'export.all',
} as const;

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const localization = useLocalization();
  const { t } = localization;
  const { isPro } = useEntitlement();
  const today = useToday();
  const { showMessage } = useFeedback();
  const runGated = useGate();
  const { task, shareContent } = useShareTask();
  const requestedPeriod = isPro ? route.params.period : undefined;
  const [period, setPeriod] = useState<Period>(requestedPeriod ?? FREE_EXPORT_PERIOD);
  const [dataset, setDataset] = useState<ExportDataset>('entries');
  const [usesSemicolons, setUsesSemicolons] = useState(false);
  const range = usePeriodRange(period);
  const request: ExportRequest = {
    dataset,
    range,
    dialect: usesSemicolons ? 'semicolon' : 'comma',
  };

  const requireFullExport = (proceed: () => void) => runGated('fullExport', proceed);

  function selectDataset(selectedDataset: ExportDataset) {
    if (isFreeExportDataset(selectedDataset)) setDataset(selectedDataset);
    else requireFullExport(() => setDataset(selectedDataset));
  }

  function shareExport() {
    shareContent(async ({ ledger, ports }, options) => {
      const file = await exportRecords(ledger, ports, request, options);
      if (!file) showMessage(t('export.nothingToExport'));
      return file;
    });
  }

  const datasetOptions = EXPORT_DATASETS.map((value) => ({
    value,
    label: t(DATASET_LABEL_KEYS[value]),
    description: t(`export.datasetHint.${value}`),
    trailing: !isPro && !isFreeExportDataset(value) && <LockBadge />,
  }));
  const periodLock = {
    isLocked: (kind: Period['kind']) => !isPro && kind !== FREE_EXPORT_PERIOD.kind,
    onLockedSelect: requireFullExport,
  };

  return (
    <ShareScreen
      title={t('export.title')}
      task={task}
      // Pro can lapse while a Pro choice is selected.
      onShare={isFreeExport(request, today) ? shareExport : () => requireFullExport(shareExport)}
    >
      <Card isList>
        <OptionList
          title={t('sharing.content')}
          options={datasetOptions}
          value={dataset}
          onSelect={selectDataset}
        />
      </Card>
      {dataset !== 'clients' && (
        <View style={layout.wrapRow}>
          <PeriodSelector period={period} lock={periodLock} onChange={setPeriod} />
          {period.kind !== 'custom' && period.kind !== 'all_time' && (
            <Text variant="bodyMedium" tone="muted" style={layout.shrink}>
              {describeRange(localization, range)}
            </Text>
          )}
        </View>
      )}
      <Card isList>
        <CheckboxRow
          label={t('export.semicolons')}
          hint={t('export.semicolonsHint')}
          isChecked={usesSemicolons}
          onChange={setUsesSemicolons}
        />
      </Card>
    </ShareScreen>
  );
}
