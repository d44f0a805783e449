import { createSlice } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';
import { api } from '../../api';
import { getListItems } from '../../api/pagination';

const messagingSlice = createSlice({
  name: 'messaging',
  initialState: {
    draftsByThreadId: {},
    // `[{threadId, sentAt, content, sequence?}]`: own messages that the history does not show yet.
    // `content` is the request body, and `sequence` is set once the server has stored it.
    outbox: [],
  },
  reducers: {
    setDraft(state, { payload: { threadId, text } }) {
      state.draftsByThreadId[threadId] = text;
    },
    addOutboxEntry(state, { payload: entry }) {
      state.outbox.push(entry);
      delete state.draftsByThreadId[entry.threadId];
    },
    discardOutboxEntry(state, { payload: messageId }) {
      state.outbox = state.outbox.filter(({ content }) => content.id !== messageId);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(api.endpoints.sendMessage.matchFulfilled, (state, { payload: message }) => {
      const entry = state.outbox.find(({ content }) => content.id === message.id);
      if (entry) {
        entry.sequence = message.sequence;
      }
    });
    builder.addMatcher(api.endpoints.listMessages.matchFulfilled, (state, { payload, meta }) => {
      const messages = getListItems(payload);
      const isInHistory = ({ threadId, content, sequence = Infinity }) =>
        threadId === meta.arg.originalArgs.threadId &&
        messages.some(message => message.id === content.id || message.sequence > sequence);
      // A new array would be persisted even when it is equal.
      if (state.outbox.some(isInHistory)) {
        state.outbox = state.outbox.filter(entry => !isInHistory(entry));
      }
    });
  },
  selectors: {
    selectDraft: (state, threadId) => state.draftsByThreadId[threadId] ?? '',
    selectOutbox: state => state.outbox,
  },
});

export const { setDraft, discardOutboxEntry } = messagingSlice.actions;
export const { selectDraft, selectOutbox } = messagingSlice.selectors;

/** Sends or retries an outbox entry. The message id is the request's `fixedCacheKey`. */
export const deliverMessage = ({ threadId, content }) =>
  api.endpoints.sendMessage.initiate({ threadId, body: content }, { fixedCacheKey: content.id });

/** `values` is `{body, tournamentId?, practiceSessionId?}`. */
export const submitMessage = (threadId, values) => dispatch => {
  const content = { id: generateUuid(), ...values };
  const entry = { threadId, sentAt: new Date().toISOString(), content };
  dispatch(messagingSlice.actions.addOutboxEntry(entry));
  return dispatch(deliverMessage(entry));
};

export default messagingSlice.reducer;
