import { useGetComparisonInfiniteQuery } from '../../api/compare';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Highlights } from './Highlights';
import { RatingPairRow } from './RatingPairRow';
import { TasteMatch, TasteMatchSkeleton } from './TasteMatch';

// The highlights are a row, because the offline notice follows the list's header.
const HIGHLIGHTS_ROW = { id: 'highlights', type: 'highlights' };

function buildRows(pairs) {
  const rows = pairs.map(pair => ({ id: pair.item.id, type: 'pair', pair }));
  return rows.length > 0 ? [HIGHLIGHTS_ROW, ...rows] : [];
}

/** Params: `user`. */
export function CompareScreen({ route }) {
  const query = useGetComparisonInfiniteQuery(route.params.user.id);
  const comparison = query.currentData?.pages[0];
  const highlights = comparison && <Highlights comparison={comparison} />;

  function renderRow({ item: row }) {
    return row === HIGHLIGHTS_ROW ? (
      highlights
    ) : (
      <RatingPairRow pair={row.pair} user={route.params.user} />
    );
  }

  return (
    <Screen>
      <PagedList
        query={query}
        buildRows={buildRows}
        getItemType={row => row.type}
        subject="person"
        skeleton={<TasteMatchSkeleton />}
        header={comparison && <TasteMatch comparison={comparison} />}
        renderItem={renderRow}
        empty={highlights}
      />
    </Screen>
  );
}
