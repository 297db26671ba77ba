import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import type { PagedReadResult } from '../hooks/useRead';
import { ReadView } from './ReadView';
import { layout } from './theme';

interface PagedListProps<Row> extends Pick<
  FlashListProps<Row>,
  'ItemSeparatorComponent' | 'ListFooterComponent'
> {
  result: PagedReadResult<Row>;
  /** Rows are recycled, so a row component must not hold state. */
  renderRow: (row: Row, previousRow: Row | undefined) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement | null;
}

// How far beyond the viewport rows are mounted, in dp.
const DRAW_DISTANCE = 250;
// The default of 2 takes a render and a layout pass for every two rows of the first viewport.
export const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };
// Otherwise a row inserted at the top would be positioned above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };

function RowSeparator() {
  return <Divider horizontalInset />;
}

export function PagedList<Row extends { id: string }>({
  result,
  renderRow,
  header,
  emptyState,
  ...listProps
}: PagedListProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [result.inputKey]);

  return (
    <ReadView result={result}>
      {(rows) => (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item, index }) => renderRow(item, rows[index - 1])}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ItemSeparatorComponent={RowSeparator}
          drawDistance={DRAW_DISTANCE}
          overrideProps={FIRST_RENDER_OPTIONS}
          onEndReached={result.loadNextPage}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.floatingActionClearance}
          {...listProps}
        />
      )}
    </ReadView>
  );
}
