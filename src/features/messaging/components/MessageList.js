import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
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

// Within this distance of the newest message, the list follows new ones.
const FOLLOW_DISTANCE = 80;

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
  const [isFollowing, setIsFollowing] = useState(true);
  const [menuMessage, setMenuMessage] = useState(null);
  const [inviteMessage, setInviteMessage] = useState(null);
  const items = useTimeline(threadId, query.currentData);
  const newestMessage = items[0]?.message;

  const revealNewestMessage = useEffectEvent(() => {
    if (isFollowing || newestMessage?.outboxEntry) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  });
  useEffect(() => revealNewestMessage(), [newestMessage?.id]);

  if (items.length === 0) {
    return <ScrollContent>{emptyState}</ScrollContent>;
  }
  return (
    <>
      <FlashList
        ref={listRef}
        inverted
        data={items}
        keyExtractor={item => item.id}
        getItemType={item => item.message.kind}
        renderItem={({ item }) => (
          <MessageItem {...item} onOpenMenu={setMenuMessage} onShowAnswers={setInviteMessage} />
        )}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        onScroll={event => setIsFollowing(event.nativeEvent.contentOffset.y < FOLLOW_DISTANCE)}
        maintainVisibleContentPosition={{ disabled: isFollowing }}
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
