import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetPostQuery } from '../../api/posts';
import { MissingListScreen } from '../../components/lists/MissingListScreen';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { compareEntries } from '../../lib/listComparison';
import { selectList } from '../../store/lists';
import { ComparedEntries } from './ComparedEntries';
import { ComparisonOverview } from './ComparisonOverview';

function ListComparison({ yourList, theirList, group }) {
  const comparison = useMemo(
    () => ({
      ...compareEntries(yourList.entries, theirList.entries),
      yourList,
      theirList,
    }),
    [yourList, theirList],
  );
  return group ? (
    <ComparedEntries comparison={comparison} group={group} />
  ) : (
    <ComparisonOverview comparison={comparison} />
  );
}

/** Params: `yourListId` and `theirListId`. A `group` (`pairs`, `onlyYours` or `onlyTheirs`) is listed in full. */
export function ListCompareScreen({ route }) {
  const { yourListId, theirListId, group } = route.params;
  const yourList = useSelector(state => selectList(state, yourListId));
  const query = useGetPostQuery({ type: 'list', id: theirListId });
  const theirList = query.currentData?.post;

  if (!theirList) {
    return <QueryFallbackScreen query={query} subject="list" />;
  }
  if (!yourList) {
    return <MissingListScreen />;
  }
  return (
    <ListComparison yourList={yourList} theirList={theirList} group={group} />
  );
}
