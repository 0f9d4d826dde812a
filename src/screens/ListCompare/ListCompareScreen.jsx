import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetPostQuery } from '../../api/posts';
import { MissingListScreen } from '../../components/lists/MissingListScreen';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { compareEntries } from '../../lib/listComparison';
import { selectList } from '../../store/lists';
import { ComparedEntries } from './ComparedEntries';
import { ComparisonOverview } from './ComparisonOverview';

function ListComparison({ viewerList, otherList, group }) {
  const comparison = useMemo(
    () => ({
      ...compareEntries(viewerList.entries, otherList.entries),
      viewerList,
      otherList,
    }),
    [viewerList, otherList],
  );
  return group ? (
    <ComparedEntries comparison={comparison} group={group} />
  ) : (
    <ComparisonOverview comparison={comparison} />
  );
}

/** Params: `viewerListId` and `otherListId`. A `group` (`pairs`, `viewerOnly` or `otherOnly`) is listed in full. */
export function ListCompareScreen({ route }) {
  const { viewerListId, otherListId, group } = route.params;
  const viewerList = useSelector(state => selectList(state, viewerListId));
  const query = useGetPostQuery({ type: 'list', id: otherListId });
  const otherList = query.currentData?.post;

  if (!otherList) {
    return <QueryFallbackScreen query={query} subject="list" />;
  }
  if (!viewerList) {
    return <MissingListScreen />;
  }
  return (
    <ListComparison
      viewerList={viewerList}
      otherList={otherList}
      group={group}
    />
  );
}
