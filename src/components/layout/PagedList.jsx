import identity from 'lodash/identity';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FIRST_PAGE_ONLY, getPagedItems } from '../../api/pagination';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useTheme } from '../../theme/ThemeProvider';
import { Notice } from '../states/Notice';
import { OfflineCacheNotice } from '../states/OfflineNotice';
import { QueryFallback } from '../states/QueryFallback';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ScreenList } from './ScreenList';

function CachedCopyNotice({ query }) {
  const isOnline = useSelector(selectIsOnline);
  if (isOnline && query.isError && !query.isFetchNextPageError) {
    return (
      <Notice
        icon={TriangleAlert}
        message="Couldn't refresh. Pull down to try again."
      />
    );
  }
  return <OfflineCacheNotice />;
}

function NextPageStatus({ query }) {
  const { colors } = useTheme();
  if (query.isError) {
    return (
      <View style={styles.status}>
        <Text role="alert" variant="caption" color="textSecondary">
          Couldn't load more.
        </Text>
        <Button
          variant="outline"
          isCompact
          label="Retry"
          onPress={() => query.fetchNextPage()}
        />
      </View>
    );
  }
  return (
    <View style={styles.status}>
      <ActivityIndicator aria-label="Loading more" color={colors.accent} />
    </View>
  );
}

/** Returns a function that fetches the next page once no request is in flight. RTK Query ignores an earlier call. */
function useNextPageRequest({
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}) {
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => {
    if (!isRequested || isFetching || isError) {
      return;
    }
    setIsRequested(false);
    if (hasNextPage) {
      fetchNextPage();
    }
  }, [isRequested, isFetching, isError, hasNextPage, fetchNextPage]);
  return () => setIsRequested(hasNextPage);
}

/**
 * A ScreenList of `query`, the hook result of a definePagedQuery endpoint. `buildRows` maps
 * the loaded items to rows and must keep its identity. `subject` and `skeleton` are those of
 * QueryFallback. `footer` follows the last page.
 */
export function PagedList({
  query,
  buildRows = identity,
  subject,
  skeleton,
  header,
  empty,
  footer,
  ...listProps
}) {
  const { currentData } = query;
  const rows = useMemo(
    () => buildRows(getPagedItems(currentData)),
    [buildRows, currentData],
  );
  const requestNextPage = useNextPageRequest(query);
  const fallback = (
    <QueryFallback query={query} subject={subject} skeleton={skeleton} />
  );

  return (
    <ScreenList
      data={rows}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      onRefresh={() => query.refetch(FIRST_PAGE_ONLY)}
      header={
        <>
          {header}
          {currentData && <CachedCopyNotice query={query} />}
        </>
      }
      empty={currentData ? empty : fallback}
      footer={query.hasNextPage ? <NextPageStatus query={query} /> : footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: 4, paddingVertical: 18 },
});
