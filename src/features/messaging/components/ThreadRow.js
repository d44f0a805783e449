import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  CARD_PADDING,
  Column,
  CountBadge,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { spacing } from '../../../theme';
import { useCurrentUser } from '../../auth/hooks';
import { useCurrentClub } from '../../clubs/hooks';
import { selectOutbox } from '../messagingSlice';
import { formatActivityTime, getThreadPreview, getThreadTitle } from '../threads';
import ThreadIcon from './ThreadIcon';

const AVATAR_SIZE = 46;

/** @param {{thread: import('../../../api/generated/types').ThreadSummary}} props */
const ThreadRow = ({ thread, onPress }) => {
  const { t } = useTranslation('messaging');
  const user = useCurrentUser();
  const { timezone } = useCurrentClub();
  const { kind, counterpart, lastMessage, unreadCount, isMuted } = thread;
  const hasUnsentMessage = useSelector(state =>
    selectOutbox(state).some(entry => entry.threadId === thread.id && !entry.sequence),
  );
  const previewColor = unreadCount > 0 ? 'text' : 'textMuted';

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {counterpart ? (
        <Avatar person={counterpart} size={AVATAR_SIZE} />
      ) : (
        <ThreadIcon kind={kind} size={AVATAR_SIZE} />
      )}
      <Column flex={1} style={styles.content}>
        <Row gap="sm">
          <Text variant="subheading" numberOfLines={1} style={styles.text}>
            {getThreadTitle(thread)}
          </Text>
          {lastMessage && (
            <Text variant="caption" color="textMuted" isNumeric>
              {formatActivityTime(lastMessage.sentAt, timezone)}
            </Text>
          )}
        </Row>
        <Row gap="sm" align="flex-start">
          <Text
            variant="bodySmall"
            color={hasUnsentMessage ? 'danger' : previewColor}
            numberOfLines={2}
            style={styles.text}
          >
            {hasUnsentMessage ? t('outbox.failed') : getThreadPreview(thread, user.id)}
          </Text>
          {isMuted && (
            <View role="img" aria-label={t('list.muted')}>
              <Icon name="bell-off-outline" size={18} color="textMuted" />
            </View>
          )}
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: CARD_PADDING },
  content: { gap: 2 },
  text: { flex: 1 },
});

export default ThreadRow;
