import { isRejectedWithValue } from '@reduxjs/toolkit';
import { removeResponse } from './baseApi';
import { isAccessError } from './errors';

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
      dispatch(removeResponse(endpointName, originalArgs));
    }
    return result;
  };
}
