import { createAction } from '@reduxjs/toolkit';

/** Its payload is `{ changes, cursor }`. */
export const changesPulled = createAction('sync/changesPulled');
