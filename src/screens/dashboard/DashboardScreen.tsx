import { useTranslation } from 'react-i18next';
import { useCreateActions } from '../../hooks/useCreateActions';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { useRead } from '../../hooks/useRead';
import { getDashboard } from '../../ledger/reports/dashboard';
import { useStackNavigation } from '../../navigation/routes';
import { ChipBar } from '../../ui/Chip';
import { DeferredContent } from '../../ui/DeferredContent';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { BackupReminder } from '../backup/BackupReminder';
import { AdvancedSummaryCard } from './AdvancedSummaryCard';
import { DashboardChart } from './DashboardChart';
import { FirstStepCard } from './FirstStepCard';
import { OpenWorkCard } from './OpenWorkCard';
import { OutstandingCard } from './OutstandingCard';
import { TotalCards } from './TotalCards';
import { useDashboardPeriod } from './useDashboardPeriod';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openNewEntry } = useCreateActions();
  const { period, chartPeriod, selectPeriod, selectChartRange } = useDashboardPeriod();
  const result = useRead(getDashboard, usePeriodRange(period));
  const quickAdd = { label: t('dashboard.quickAdd'), onPress: openNewEntry };

  return (
    <Screen
      title={t('tabs.Dashboard')}
      actions={[
        {
          icon: 'share-variant-outline',
          label: t('common.shareSummary'),
          onPress: () => navigation.navigate('PeriodSummary', { period }),
        },
        {
          icon: 'file-export-outline',
          label: t('export.title'),
          onPress: () => navigation.navigate('Export', { period }),
        },
      ]}
      mainAction={result.data?.hasJobs ? quickAdd : undefined}
    >
      <ChipBar>
        <PeriodSelector period={period} onChange={selectPeriod} />
      </ChipBar>
      <ReadView result={result}>
        {(dashboard) => (
          <ScrollContent>
            {!dashboard.hasJobs && <FirstStepCard hasClients={dashboard.hasClients} />}
            <OutstandingCard dashboard={dashboard} />
            <TotalCards totals={dashboard.totals} period={period} />
            <BackupReminder />
            <OpenWorkCard dashboard={dashboard} />
            <DeferredContent>
              <DashboardChart
                period={chartPeriod}
                selectedRange={dashboard.range}
                onSelectRange={selectChartRange}
              />
              <AdvancedSummaryCard period={period} />
            </DeferredContent>
          </ScrollContent>
        )}
      </ReadView>
    </Screen>
  );
}
