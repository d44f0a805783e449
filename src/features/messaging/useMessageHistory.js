import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { api, useListMessagesInfiniteQuery, useMarkThreadReadMutation } from '../../api';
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

/** The query of a thread's messages. It follows live changes and marks what is on screen as read. */
const useMessageHistory = threadId => {
  const dispatch = useDispatch();
  const historyQuery = useListMessagesInfiniteQuery({ threadId });

  // Unlike `refetch`, an invalidation also takes effect during a running request.
  const invalidateHistory = () => dispatch(api.util.invalidateTags(['messages']));
  useLiveEvent('connect', invalidateHistory);
  useLiveEvent('thread.changed', event => event.threadId === threadId && invalidateHistory());
  useReadPosition(threadId, historyQuery.currentData?.pages[0].items[0]?.sequence);

  return historyQuery;
};

export default useMessageHistory;
