import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useGetProfileQuery } from '../../api/users';
import { summarizeList } from '../../lib/lists';
import { useAccount } from '../../session/SessionContext';
import { selectConcerts } from '../../store/concerts';
import { selectLists } from '../../store/lists';
import { selectLogs, selectOnRepeatItems } from '../../store/logs';
import { requestSync } from '../../sync/requestSync';
import { selectHasPulled } from '../../sync/selectors';

const PREVIEW_ITEM_COUNT = 12;
const PREVIEW_LOG_COUNT = 5;
const PREVIEW_CARD_COUNT = 3;

/** Builds the user's Profile from the store. Only the follow counts come from the API. */
export function useOwnProfile() {
  const dispatch = useDispatch();
  const account = useAccount();
  const { data, refetch } = useGetProfileQuery(account.id);
  const hasPulled = useSelector(selectHasPulled);
  const logs = useSelector(selectLogs);
  const concerts = useSelector(selectConcerts);
  const lists = useSelector(selectLists);
  const onRepeatItems = useSelector(selectOnRepeatItems);

  // The tab stays mounted, and other people change the follower count.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return {
    profile: {
      ...account,
      logCount: hasPulled ? logs.length : data?.logCount,
      concertCount: hasPulled ? concerts.length : data?.concertCount,
      followerCount: data?.followerCount,
      followingCount: data?.followingCount,
      onRepeat: onRepeatItems.slice(0, PREVIEW_ITEM_COUNT),
      recentLogs: logs.slice(0, PREVIEW_LOG_COUNT),
      recentConcerts: concerts.slice(0, PREVIEW_CARD_COUNT),
      lists: lists.slice(0, PREVIEW_CARD_COUNT).map(summarizeList),
    },
    refreshProfile: () => Promise.all([dispatch(requestSync()), refetch()]),
  };
}
