import { useSelector } from 'react-redux';
import { selectResolvedId } from '../sync/queueSlice';

/** Returns `id`, or the id of the existing row with which the server answered its creation. */
export function useResolvedId(id) {
  return useSelector(state => selectResolvedId(state, id));
}
