import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { getPeriodSummary } from '../../ledger/summaries/queries';
import type { ScreenProps } from '../../navigation/routes';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { createPeriodSummaryText } from './documents/summaryText';
import { ShareScreen } from './ShareScreen';
import { TextPreview } from './TextPreview';
import { useShareTask } from './useShareTask';
import { useTextDocument } from './useTextDocument';

export function PeriodSummaryScreen({ route }: ScreenProps<'PeriodSummary'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const range = usePeriodRange(period);
  const summary = useTextDocument(getPeriodSummary, range, createPeriodSummaryText);
  const { task, shareContent } = useShareTask();

  return (
    <ShareScreen
      title={t('common.shareSummary')}
      task={task}
      onShare={() => shareContent(summary.prepareContent)}
    >
      <View style={layout.row}>
        <PeriodSelector period={period} onChange={setPeriod} />
      </View>
      <Text variant="bodyMedium" tone="muted">
        {t('summary.formHint.full')}
      </Text>
      <TextPreview result={summary.preview} />
    </ShareScreen>
  );
}
