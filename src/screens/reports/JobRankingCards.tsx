import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AdvancedSummary } from '../../ledger/reports/advancedSummary';
import type { MarginRow } from '../../ledger/reports/marginRow';
import { AmountText } from '../../ui/AmountText';
import { Card } from '../../ui/Card';
import { HorizontalBar } from '../../ui/charts/HorizontalBar';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { layout, SPACING, useAppTheme } from '../../ui/theme';

const RANKINGS = ['bestJobs', 'worstJobs'] as const;

interface JobRankingCardsProps {
  summary: AdvancedSummary;
  onPressJob: (job: MarginRow) => void;
}

/** The best and the worst jobs on one scale, and the heading of the full list below them. */
export function JobRankingCards({ summary, onPressJob }: JobRankingCardsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const domain = RANKINGS.flatMap((ranking) => summary[ranking].map((job) => job.margin));
  return (
    <>
      {RANKINGS.map((ranking) => (
        <Card key={ranking} isList label={t(`advancedSummary.ranking.${ranking}`)}>
          <Text
            role="heading"
            variant="labelLarge"
            tone="muted"
            style={[layout.gutter, styles.heading]}
          >
            {t(`advancedSummary.ranking.${ranking}`)}
          </Text>
          {summary[ranking].map((job) => (
            <ListRow
              key={job.id}
              title={job.name}
              subtitle={job.clientName}
              trailing={<AmountText amount={job.margin} />}
              onPress={() => onPressJob(job)}
            >
              <HorizontalBar
                value={job.margin}
                domain={domain}
                color={job.margin < 0 ? colors.outline : colors.primary}
              />
            </ListRow>
          ))}
        </Card>
      ))}
      <SectionHeading title={t('advancedSummary.allJobs')} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg },
});
