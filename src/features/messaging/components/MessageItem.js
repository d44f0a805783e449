import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDay, formatTime } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useCurrentClub } from '../../clubs/hooks';
import DeliveryStatus from './DeliveryStatus';
import InvitationCard from './InvitationCard';
import MessageBubble from './MessageBubble';
import PracticeCard from './PracticeCard';

/** One item of `buildTimeline`. */
const MessageItem = ({
  message,
  date,
  isDayStart,
  isGroupStart,
  isGroupEnd,
  onOpenMenu,
  onShowAnswers,
}) => {
  const { timezone } = useCurrentClub();
  const isOwn = useCurrentUser().id === message.sender.id;
  const { id, body, invitation, practiceSession, outboxEntry } = message;
  const hasBubble = body !== '' || !(invitation || practiceSession);
  const time = formatTime(message.sentAt, timezone);
  const openMenu = () => onOpenMenu(message);

  return (
    <Column
      gap="xs"
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={isGroupStart ? styles.groupStart : styles.item}
    >
      {isDayStart && (
        <Text role="heading" variant="label" color="textMuted" style={styles.day}>
          {formatDay(date, timezone)}
        </Text>
      )}
      {!isOwn && isGroupStart && (
        <Text variant="caption" color="textMuted">
          {joinDetails(getPersonName(message.sender), time)}
        </Text>
      )}
      {hasBubble && <MessageBubble message={message} isOwn={isOwn} onOpenMenu={openMenu} />}
      {invitation && (
        <InvitationCard
          key={id}
          messageId={id}
          invitation={invitation}
          onShowAnswers={() => onShowAnswers(message)}
          onOpenMenu={openMenu}
          style={styles.attachment}
        />
      )}
      {practiceSession && (
        <PracticeCard session={practiceSession} onOpenMenu={openMenu} style={styles.attachment} />
      )}
      {outboxEntry && <DeliveryStatus entry={outboxEntry} />}
      {isOwn && isGroupEnd && !outboxEntry && (
        <Text variant="caption" color="textMuted" isNumeric>
          {time}
        </Text>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  item: { paddingTop: spacing.xs },
  groupStart: { paddingTop: spacing.md },
  day: { alignSelf: 'center', paddingVertical: spacing.sm },
  attachment: { width: 292, maxWidth: '92%', marginTop: spacing.xs },
});

export default memo(MessageItem);
