import { isRejectedWithValue } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { isAccessError } from './errors';

const REMOVE_DATA = [{ op: 'replace', path: [], value: undefined }];

/** Middleware that removes a cached response after a 403 or 404. RTK Query would keep it. */
export function evictOnAccessError({ dispatch }) {
  return next => action => {
    const result = next(action);
    if (
      isRejectedWithValue(action) &&
      action.meta.arg.type === 'query' &&
      isAccessError(action.payload)
    ) {
      const { endpointName, originalArgs } = action.meta.arg;
      dispatch(
        baseApi.util.patchQueryData(endpointName, originalArgs, REMOVE_DATA),
      );
    }
    return result;
  };
}
