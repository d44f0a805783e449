import { useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getListItems } from '../../../api/pagination';
import { ScrollContent } from '../../../components';
import { spacing, useTheme } from '../../../theme';
import { useCurrentUser } from '../../auth/hooks';
import { useCurrentClub } from '../../clubs/hooks';
import { selectOutbox } from '../messagingSlice';
import { buildTimeline, toOutgoingMessage } from '../timeline';
import InviteeSheet from './InviteeSheet';
import MessageItem from './MessageItem';
import MessageMenu from './MessageMenu';

// A new message moves the list only for a reader who is within 80 points of the newest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
const INITIAL_ITEM_COUNT = 16;

const useTimeline = (threadId, history) => {
  const user = useCurrentUser();
  const { timezone } = useCurrentClub();
  const outbox = useSelector(selectOutbox);
  return useMemo(() => {
    const outgoingMessages = outbox
      .filter(entry => entry.threadId === threadId)
      .map(entry => toOutgoingMessage(entry, user))
      .reverse();
    return buildTimeline([...outgoingMessages, ...getListItems(history)], timezone);
  }, [history, outbox, threadId, timezone, user]);
};

/** The list is inverted, so the newest message stays above the composer when the keyboard opens. */
const MessageList = ({ threadId, query, emptyState }) => {
  const { colors } = useTheme();
  const listRef = useRef(null);
  const [menuMessage, setMenuMessage] = useState(null);
  const [inviteMessage, setInviteMessage] = useState(null);
  const items = useTimeline(threadId, query.currentData);
  const outgoingMessageId = items[0]?.message.outboxEntry?.content.id;

  useEffect(() => {
    if (outgoingMessageId) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [outgoingMessageId]);

  if (items.length === 0) {
    return <ScrollContent>{emptyState}</ScrollContent>;
  }
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={items}
        renderItem={({ item }) => (
          <MessageItem {...item} onOpenMenu={setMenuMessage} onShowAnswers={setInviteMessage} />
        )}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={7}
        ListFooterComponent={
          query.isFetchingNextPage ? <ActivityIndicator color={colors.accentText} /> : null
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {menuMessage && <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />}
      {inviteMessage && (
        <InviteeSheet message={inviteMessage} onClose={() => setInviteMessage(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default MessageList;
