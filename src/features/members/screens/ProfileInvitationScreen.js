import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetProfileInvitationQuery } from '../../../api';
import { getErrorMessage } from '../../../api/errors';
import { EmptyState, GoldSurface, QueryView, Screen, Skeleton, Text } from '../../../components';
import { radius, spacing } from '../../../theme';
import ClaimOptions from '../components/ClaimOptions';

const ProfileInvitationScreen = ({ route }) => {
  const { t } = useTranslation('members');
  const { token } = route.params;
  const invitationQuery = useGetProfileInvitationQuery({ token });

  if (invitationQuery.error?.code === 'invalid_profile_invitation') {
    return (
      <Screen title={t('claim.title')}>
        <EmptyState
          icon="link-variant-off"
          title={t('claim.invalid')}
          message={getErrorMessage(invitationQuery.error)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('claim.title')}>
      <QueryView query={invitationQuery} skeleton={<Skeleton cardHeights={[130]} rowCount={2} />}>
        {invitation => (
          <>
            <GoldSurface style={styles.header}>
              <Text variant="label" color="onAccent">
                {t('claim.profileOf')}
              </Text>
              <Text variant="title" color="onAccent">
                {invitation.personName}
              </Text>
              <Text weight="medium" color="onAccent">
                {invitation.clubName}
              </Text>
            </GoldSurface>
            <ClaimOptions key={token} token={token} invitation={invitation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
  },
});

export default ProfileInvitationScreen;
