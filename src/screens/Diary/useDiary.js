import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { buildDiaryRows } from '../../lib/diary';
import {
  filterArtistEntries,
  filterDiaryEntries,
  indexDiaryEntries,
} from '../../lib/diarySearch';
import { selectDiaryEntries } from '../../store/history';

const INDEX_BATCH_SIZE = 200;

/** Indexes `entries` for search in batches, between which the app handles input. */
function useSearchIndex(entries) {
  useEffect(() => {
    let timeoutId;
    function indexBatch(startIndex) {
      const endIndex = startIndex + INDEX_BATCH_SIZE;
      indexDiaryEntries(entries.slice(startIndex, endIndex));
      if (endIndex < entries.length) {
        timeoutId = setTimeout(() => indexBatch(endIndex));
      }
    }
    indexBatch(0);
    return () => clearTimeout(timeoutId);
  }, [entries]);
}

/** Returns the user's diary and its filters. `query` is null while the search field is closed. */
export function useDiary(initialArtistFilter = null) {
  const allEntries = useSelector(selectDiaryEntries);
  const [kind, setKind] = useState(null);
  const [query, setQuery] = useState(null);
  const [artistFilter, setArtistFilter] = useState(initialArtistFilter);
  const appliedQuery = useDeferredValue(query ?? '');
  useSearchIndex(allEntries);

  const artistEntries = useMemo(
    () =>
      artistFilter ? filterArtistEntries(allEntries, artistFilter) : allEntries,
    [allEntries, artistFilter],
  );
  const entries = useMemo(
    () => filterDiaryEntries(artistEntries, { kind, query: appliedQuery }),
    [artistEntries, kind, appliedQuery],
  );
  const rows = useMemo(() => buildDiaryRows(entries), [entries]);

  return {
    rows,
    entryCount: entries.length,
    hasHistory: allEntries.length > 0,
    kind,
    setKind,
    query,
    setQuery,
    artistFilter,
    clearArtistFilter: () => setArtistFilter(null),
    clearFilters() {
      setArtistFilter(null);
      setKind(null);
      setQuery(null);
    },
  };
}
