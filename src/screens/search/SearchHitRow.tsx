import { memo } from 'react';
import { Text as InlineText } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import { orientText } from '../../i18n/textDirection';
import { highlightMatches } from '../../ledger/search/highlight';
import type { SearchHit } from '../../ledger/search/searchLedger';
import { useStackNavigation } from '../../navigation/routes';
import { AmountText } from '../../ui/AmountText';
import { LAYOUT_DIRECTION } from '../../ui/layoutDirection';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useAppTheme } from '../../ui/theme';
import { describeHit } from './describeHit';

const JOB_TAB_BY_KIND = {
  job: 'entries',
  entry: 'entries',
  note: 'notes',
  photo: 'photos',
} as const;

/** Renders inside a Text. The font stays the same, because a font change breaks Arabic joining. */
function HighlightedText({ text, terms }: { text: string; terms: readonly string[] }) {
  const { colors } = useAppTheme();
  const matchStyle = { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer };
  return highlightMatches(orientText(text, LAYOUT_DIRECTION), terms).map((segment, index) => (
    <InlineText key={index} style={segment.isMatch && matchStyle}>
      {segment.text}
    </InlineText>
  ));
}

/** Memoized, so that a keystroke in the search field does not highlight every row again. */
export const SearchHitRow = memo(function SearchHitRow({
  hit,
  terms,
}: {
  hit: SearchHit;
  terms: readonly string[];
}) {
  const navigation = useStackNavigation();
  const { icon, title, isTitleSearched, fields, context } = describeHit(
    useLocalization(),
    hit,
    terms,
  );

  function openHit() {
    if (hit.kind === 'client') navigation.navigate('ClientDetail', { clientId: hit.id });
    else if (hit.kind === 'project') navigation.navigate('ProjectDetail', { projectId: hit.id });
    else navigation.navigate('JobDetail', { jobId: hit.jobId, tab: JOB_TAB_BY_KIND[hit.kind] });
  }

  return (
    <ListRow
      icon={icon}
      title={isTitleSearched ? <HighlightedText text={title} terms={terms} /> : title}
      trailing={hit.kind === 'entry' && <AmountText amount={hit.signedMinor} />}
      onPress={openHit}
    >
      {fields.map((field, index) => (
        <Text key={index} variant="bodyMedium">
          <HighlightedText text={field} terms={terms} />
        </Text>
      ))}
      {context !== undefined && (
        <Text variant="bodyMedium" tone="muted">
          {context}
        </Text>
      )}
    </ListRow>
  );
});
