import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, GoldSurface, Row, Text } from '../../../components';
import { radius, spacing, ThemeProvider, useStyles } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatRoles } from '../../members/roles';

/** @param {{membership: import('../../../api/generated/types').Membership}} props */
const ProfileCard = ({ user, membership }) => {
  const { t } = useTranslation('profile');
  const styles = useStyles(createStyles);
  return (
    <GoldSurface style={styles.card}>
      <Row gap="lg" style={styles.identity}>
        <ThemeProvider mode="dark">
          <Avatar person={user} size={76} />
        </ThemeProvider>
        <Column flex={1}>
          <Text variant="title" color="onAccent" numberOfLines={3}>
            {user.name}
          </Text>
          <Text variant="bodySmall" weight="semibold" color="onAccent">
            {formatRoles(membership.roles)}
          </Text>
        </Column>
      </Row>
      <Column style={styles.membership}>
        <Text variant="subheading" weight="bold" color="onAccent">
          {membership.club.name}
        </Text>
        <Text variant="caption" weight="medium" color="onAccent">
          {t(`membership.${membership.status}`, {
            month: formatDate(membership.memberSince, 'monthYear'),
          })}
        </Text>
      </Column>
    </GoldSurface>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { borderRadius: radius.card },
    identity: { paddingHorizontal: spacing.lg, paddingVertical: 20 },
    membership: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.onAccentSurface,
    },
  });

export default ProfileCard;
