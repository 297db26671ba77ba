import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntitlement, useSettings } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { useGate } from '../../hooks/useGate';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { joinDetails } from '../../i18n/textDirection';
import { getStatement } from '../../ledger/statements/queries';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { layout } from '../../ui/theme';
import type { Period } from '../../values/period';
import { MAX_PDF_LINE_COUNT, prepareStatementPdf } from './documents/prepareDocuments';
import { createStatementText } from './documents/statementText';
import { ShareScreen } from './ShareScreen';
import { TextPreview } from './TextPreview';
import { useShareTask } from './useShareTask';
import { useTextDocument } from './useTextDocument';

export function StatementScreen({ route: { params }, navigation }: ScreenProps<'Statement'>) {
  const { t } = useTranslation();
  const { isPro } = useEntitlement();
  const { businessName, businessContact, paymentDetails } = useSettings();
  const { showError } = useFeedback();
  const runGated = useGate();
  const initialPeriod = 'clientId' in params ? params.period : undefined;
  const [period, setPeriod] = useState<Period>(initialPeriod ?? { kind: 'all_time' });
  const range = usePeriodRange(period);
  const scope = 'clientId' in params ? { clientId: params.clientId, range } : params;
  const statement = useTextDocument(getStatement, scope, createStatementText);
  const { task, shareContent } = useShareTask();

  const hasBusinessDetails = Boolean(businessName || businessContact || paymentDetails);
  const openBusinessDetails = () => navigation.navigate('BusinessDetails');

  function sharePdf() {
    shareContent(async (services, options) => {
      const file = await prepareStatementPdf(services, scope, options);
      if (!file) showError(t('statement.tooLongForPdf', { limit: MAX_PDF_LINE_COUNT }));
      return file;
    });
  }

  return (
    <ShareScreen
      title={t('statement.title')}
      task={task}
      shareLabel={t('statement.shareText')}
      onShare={() => shareContent(statement.prepareContent)}
      secondaryButton={
        <Button
          mode="tonal"
          icon={isPro ? 'file-pdf-box' : 'lock-outline'}
          label={joinDetails([t('statement.sharePdf'), !isPro && t('common.pro')])}
          style={layout.grow}
          onPress={() => runGated('statementPdf', sharePdf)}
        />
      }
    >
      {'clientId' in scope && (
        <View style={layout.row}>
          <PeriodSelector period={period} onChange={setPeriod} />
        </View>
      )}
      {!hasBusinessDetails && (
        <Card isList>
          <ListRow
            icon="store-plus-outline"
            title={t('statement.addBusinessDetails')}
            subtitle={t('statement.addBusinessDetailsHint')}
            onPress={openBusinessDetails}
          />
        </Card>
      )}
      <TextPreview result={statement.preview} />
    </ShareScreen>
  );
}
