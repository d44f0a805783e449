import { useTranslation } from 'react-i18next';
import { useGetProfileInvitationQuery } from '../../../api';
import { getErrorMessage } from '../../../api/errors';
import {
  EmptyState,
  GoldCard,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
} from '../../../components';
import ClaimOptions from '../components/ClaimOptions';

const ProfileInvitationScreen = ({ route }) => {
  const { t } = useTranslation('members');
  const { token } = route.params;
  const invitationQuery = useGetProfileInvitationQuery({ token });

  if (invitationQuery.error?.code === 'invalid_profile_invitation') {
    return (
      <Screen title={t('claim.title')}>
        <ScrollContent>
          <EmptyState
            icon="link-variant-off"
            title={t('claim.invalid')}
            message={getErrorMessage(invitationQuery.error)}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title={t('claim.title')}>
      <QueryView query={invitationQuery} skeleton={<Skeleton cardHeights={[130]} rowCount={2} />}>
        {invitation => (
          <>
            <GoldCard
              label={t('claim.profileOf')}
              title={invitation.personName}
              subtitle={invitation.clubName}
            />
            <ClaimOptions key={token} token={token} invitation={invitation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default ProfileInvitationScreen;
