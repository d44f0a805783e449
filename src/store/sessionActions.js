import { createAction } from '@reduxjs/toolkit';

/** Resets the signed-in user's slices. Device settings and the sync queue stay. */
export const clearUserData = createAction('session/clearUserData');
