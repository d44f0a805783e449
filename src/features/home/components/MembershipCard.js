import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GoldSurface, Text } from '../../../components';
import { radius, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useMembership } from '../../clubs/hooks';

const MembershipCard = () => {
  const { t } = useTranslation('home');
  const { name } = useCurrentUser();
  const { status, memberSince, expiresOn } = useMembership();
  return (
    <GoldSurface ringSize={200} style={styles.card}>
      <Text variant="label" color="onAccent">
        {status === 'guest' ? t('club.guest') : t('club.member')}
      </Text>
      <Text variant="title" color="onAccent">
        {name}
      </Text>
      <Text variant="bodySmall" weight="medium" color="onAccent">
        {joinDetails(
          t('club.since', { month: formatDate(memberSince, 'monthYear') }),
          expiresOn && t('club.until', { date: formatDate(expiresOn) }),
        )}
      </Text>
    </GoldSurface>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
  },
});

export default MembershipCard;
