import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../api';
import { selectUser } from '../auth/authSlice';
import { selectFailedItems, selectPendingItems } from '../sync/syncQueueSlice';

const MAX_SENT_WRITE_COUNT = 5;
const SYNC_KINDS = ['practiceSession', 'practiceSessionDeletion'];

// Every shot saves the session, which must not refetch the athlete's history each time.
api.enhanceEndpoints({
  endpoints: {
    savePracticeSession: {
      invalidatesTags: session => (session?.status === 'finished' ? ['practice'] : []),
    },
  },
});

// An unsent session lives in the sync queue, which survives sign-out. This slice keeps the last few
// sent ones, because the cached responses may be older than them.
const practiceSlice = createSlice({
  name: 'practice',
  initialState: {
    sentWrites: [],
    preferences: { discipline: 'air_rifle_10m', seriesCount: 6, entryMode: 'series' },
  },
  reducers: {
    updatePreferences(state, { payload }) {
      Object.assign(state.preferences, payload);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        api.endpoints.savePracticeSession.matchFulfilled,
        api.endpoints.deletePracticeSession.matchFulfilled,
      ),
      (state, { payload, meta }) => {
        const { sessionId } = meta.arg.originalArgs;
        state.sentWrites = [
          ...state.sentWrites.filter(write => write.sessionId !== sessionId),
          { sessionId, session: payload || null, sentAt: meta.fulfilledTimeStamp },
        ].slice(-MAX_SENT_WRITE_COUNT);
      },
    );
  },
  selectors: {
    selectPreferences: state => state.preferences,
  },
});

/** A refused item counts too: its scores stay visible until the user discards it. */
export const selectQueuedItems = createSelector(
  [selectFailedItems, selectPendingItems],
  (failedItems, pendingItems) =>
    [...failedItems, ...pendingItems].filter(item => SYNC_KINDS.includes(item.kind)),
);

/** The writes of localWrites.js. Of two for one session, the later one is newer. */
export const selectLocalWrites = createSelector(
  [state => state.practice.sentWrites, selectQueuedItems, selectUser],
  (sentWrites, items, user) => [
    // A response can arrive after its user has signed out.
    ...sentWrites.filter(({ session }) => session === null || session.userId === user?.id),
    ...items.map(({ args }) => ({
      sessionId: args.sessionId,
      session: args.body ?? null,
      sentAt: null,
    })),
  ],
);

export const { updatePreferences } = practiceSlice.actions;
export const { selectPreferences } = practiceSlice.selectors;
export default practiceSlice.reducer;
