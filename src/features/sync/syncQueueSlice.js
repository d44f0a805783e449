import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectUser } from '../auth/authSlice';

// An item is `{id, version, sequence, userId, kind, args, label, error}`. `error` is null until
// the server refuses the item. The thunks in syncQueue.js keep storage equal to this state.
const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: { items: [], lastSequence: 0 },
  reducers: {
    setItems(state, { payload: items }) {
      state.items = items;
      state.lastSequence = items.at(-1)?.sequence ?? 0;
    },
    incrementSequence(state) {
      state.lastSequence += 1;
    },
    upsertItem(state, { payload: item }) {
      state.items = [...state.items.filter(({ id }) => id !== item.id), item].sort(
        (first, second) => first.sequence - second.sequence,
      );
    },
    removeItem(state, { payload: itemId }) {
      state.items = state.items.filter(item => item.id !== itemId);
    },
  },
});

const selectOwnItems = createSelector([state => state.syncQueue.items, selectUser], (items, user) =>
  items.filter(item => item.userId === user?.id),
);

/** The signed-in user's unsent items, oldest first. */
export const selectPendingItems = createSelector([selectOwnItems], items =>
  items.filter(item => !item.error),
);

export const selectFailedItems = createSelector([selectOwnItems], items =>
  items.filter(item => item.error),
);

export const { setItems, incrementSequence, upsertItem, removeItem } = syncQueueSlice.actions;
export default syncQueueSlice.reducer;
