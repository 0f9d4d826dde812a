import { createAction } from '@reduxjs/toolkit';

/** Its payload is `{ changes, cursor, isLastPage }`. */
export const changesPulled = createAction('sync/changesPulled');
