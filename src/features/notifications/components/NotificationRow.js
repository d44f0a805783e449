import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListRow, Text } from '../../../components';
import { radius, spacing, useStyles } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { selectOwnMemberships } from '../../clubs/clubsSlice';
import { CATEGORY_ICONS } from '../categories';

/** The club is named only to someone who has several. */
const selectClubName = (state, clubId) => {
  const clubs = selectOwnMemberships(state)?.map(({ membership }) => membership.club) ?? [];
  return clubs.length > 1 ? clubs.find(club => club.id === clubId)?.name : undefined;
};

/** @param {{notification: import('../../../api/generated/types').Notification}} props */
const NotificationRow = ({ notification, onPress }) => {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const clubName = useSelector(state => selectClubName(state, notification.clubId));
  const { title, body, isRead } = notification;
  const details = joinDetails(formatRelativeTime(notification.createdAt), clubName);

  return (
    <ListRow
      aria-label={joinDetails(!isRead && t('unread'), title, body, details)}
      icon={CATEGORY_ICONS[notification.category]}
      tone={isRead ? 'neutral' : 'accent'}
      title={title}
      trailing={<View style={[styles.dot, !isRead && styles.unreadDot]} />}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <Text variant="bodySmall" color={isRead ? 'textMuted' : 'text'}>
        {body}
      </Text>
      <Text variant="caption" color={isRead ? 'textMuted' : 'accentText'} style={styles.details}>
        {details}
      </Text>
    </ListRow>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { alignItems: 'flex-start', paddingVertical: 14 },
    details: { marginTop: spacing.xs },
    dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.pill },
    unreadDot: { backgroundColor: colors.badge },
  });

export default NotificationRow;
