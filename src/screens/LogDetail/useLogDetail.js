import { useSelector } from 'react-redux';
import { useGetLogQuery } from '../../api/logs';
import { useAccount } from '../../session/SessionContext';
import { selectLog } from '../../store/logs';

/** Returns the log and its author, from the phone when it is the user's own and otherwise from the API. */
export function useLogDetail(logId) {
  const account = useAccount();
  const ownLog = useSelector(state => selectLog(state, logId));
  const query = useGetLogQuery(logId, { skip: ownLog !== undefined });
  if (ownLog) {
    return { log: ownLog, author: account, isOwn: true, query };
  }
  return {
    log: query.currentData,
    author: query.currentData?.user,
    isOwn: false,
    query,
  };
}
