import { createSlice } from '@reduxjs/toolkit';
import { api } from '../../api';

// Writes stay here if their tournament is never opened again.
const MAX_ACKNOWLEDGED_WRITE_COUNT = 2000;

const acknowledgeWrite = (state, kind, { meta, payload: receipt }) => {
  if (receipt.state === 'current') {
    const { body } = meta.arg.originalArgs;
    const write = { kind, body, standingsVersion: receipt.standingsVersion };
    state.acknowledgedWrites = [...state.acknowledgedWrites, write].slice(
      -MAX_ACKNOWLEDGED_WRITE_COUNT,
    );
  }
};

const removeFetchedWrites = (state, kind, { meta, payload }) => {
  const { tournamentId } = meta.arg.originalArgs;
  const isFetched = write =>
    write.kind === kind &&
    write.body.tournamentId === tournamentId &&
    write.standingsVersion <= payload.standingsVersion;
  // A new array would be persisted even when it is equal.
  if (state.acknowledgedWrites.some(isFetched)) {
    state.acknowledgedWrites = state.acknowledgedWrites.filter(write => !isFetched(write));
  }
};

const scoringSlice = createSlice({
  name: 'scoring',
  initialState: {
    // Writes that have left the sync queue but are not yet in a fetched score sheet or bracket.
    acknowledgedWrites: [],
    // What a saved score advances to: the next `lane`, or the same athlete's next `series`.
    entryOrder: 'lane',
  },
  reducers: {
    setEntryOrder(state, { payload }) {
      state.entryOrder = payload;
    },
  },
  extraReducers: builder => {
    const { saveScore, saveMatchResult, getScoreSheet, getBracket } = api.endpoints;
    builder
      .addMatcher(saveScore.matchFulfilled, (state, action) =>
        acknowledgeWrite(state, 'score', action),
      )
      .addMatcher(saveMatchResult.matchFulfilled, (state, action) =>
        acknowledgeWrite(state, 'matchResult', action),
      )
      .addMatcher(getScoreSheet.matchFulfilled, (state, action) =>
        removeFetchedWrites(state, 'score', action),
      )
      .addMatcher(getBracket.matchFulfilled, (state, action) =>
        removeFetchedWrites(state, 'matchResult', action),
      );
  },
  selectors: {
    selectAcknowledgedWrites: state => state.acknowledgedWrites,
    selectEntryOrder: state => state.entryOrder,
  },
});

export const { setEntryOrder } = scoringSlice.actions;
export const { selectAcknowledgedWrites, selectEntryOrder } = scoringSlice.selectors;
export default scoringSlice.reducer;
