import { createSlice } from '@reduxjs/toolkit';
import { api } from '../../api';

const clubsSlice = createSlice({
  name: 'clubs',
  initialState: {
    // `[{membership, dependents}]`, or null until the first response.
    ownMemberships: null,
    currentClubId: null,
    actingAthleteId: null,
  },
  reducers: {
    switchClub(state, { payload: clubId }) {
      state.currentClubId = clubId;
      state.actingAthleteId = null;
    },
    setActingAthlete(state, { payload: athleteId }) {
      state.actingAthleteId = athleteId;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(api.endpoints.listOwnMemberships.matchFulfilled, (state, { payload }) => {
      state.ownMemberships = payload;
    });
  },
  selectors: {
    selectOwnMemberships: state => state.ownMemberships,
    selectCurrentOwnMembership: ({ ownMemberships, currentClubId }) =>
      ownMemberships?.find(({ membership }) => membership.club.id === currentClubId) ??
      ownMemberships?.[0],
    selectActingAthleteId: state => state.actingAthleteId,
  },
});

export const { switchClub, setActingAthlete } = clubsSlice.actions;
export const { selectOwnMemberships, selectCurrentOwnMembership, selectActingAthleteId } =
  clubsSlice.selectors;

/** Makes a club that the user has just created or joined the current one. */
export const enterClub = clubId => async dispatch => {
  // A request that started before the membership existed must finish first.
  await dispatch(api.util.getRunningQueryThunk('listOwnMemberships'));
  await dispatch(
    api.endpoints.listOwnMemberships.initiate(undefined, { subscribe: false, forceRefetch: true }),
  ).unwrap();
  dispatch(switchClub(clubId));
};

export default clubsSlice.reducer;
