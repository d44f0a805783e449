import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { api, useListMessagesInfiniteQuery, useMarkThreadReadMutation } from '../../api';
import { getListItems } from '../../api/pagination';
import useLiveEvent from '../../services/useLiveEvent';

const useReadPosition = (threadId, sequence) => {
  const [markThreadRead] = useMarkThreadReadMutation();
  useFocusEffect(
    useCallback(() => {
      const markReadIfVisible = () => {
        if (sequence && AppState.currentState !== 'background') {
          markThreadRead({ threadId, body: { sequence } });
        }
      };
      markReadIfVisible();
      const subscription = AppState.addEventListener('change', markReadIfVisible);
      return () => subscription.remove();
    }, [markThreadRead, sequence, threadId]),
  );
};

/** Adds the newest message to the history. Resolves to false unless it is the next in sequence. */
const prependNewestMessage = threadId => async dispatch => {
  const options = { subscribe: false, forceRefetch: true };
  const { data } = await dispatch(
    api.endpoints.listMessages.initiate({ threadId, limit: 1 }, options),
  );
  const [message] = getListItems(data);
  const { patches } = dispatch(
    api.util.updateQueryData('listMessages', { threadId }, ({ pages: [{ items }] }) => {
      if (message?.sequence === items[0].sequence + 1) {
        items.unshift(message);
      }
    }),
  );
  return patches.length > 0;
};

/** The query of a thread's messages. It follows live changes and marks what is on screen as read. */
const useMessageHistory = threadId => {
  const dispatch = useDispatch();
  const historyQuery = useListMessagesInfiniteQuery({ threadId });

  // Unlike `refetch`, an invalidation also takes effect during a running request.
  const invalidateHistory = () => dispatch(api.util.invalidateTags(['messages']));

  // An invalidation costs one request per loaded page.
  const updateHistory = async ({ isNewMessage }) => {
    const canPrepend =
      isNewMessage && !historyQuery.isFetching && historyQuery.currentData?.pages.length > 1;
    if (!canPrepend || !(await dispatch(prependNewestMessage(threadId)))) {
      invalidateHistory();
    }
  };

  useLiveEvent('connect', invalidateHistory);
  useLiveEvent('thread.changed', event => event.threadId === threadId && updateHistory(event));
  useReadPosition(threadId, historyQuery.currentData?.pages[0].items[0]?.sequence);

  return historyQuery;
};

export default useMessageHistory;
