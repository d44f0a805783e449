import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, ScrollContent } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useMembership } from '../../clubs/hooks';
import ProfileCard from '../components/ProfileCard';
import ProfileLinks from '../components/ProfileLinks';

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const membership = useMembership();
  const emergencyContact = joinDetails(user.emergencyContactName, user.emergencyContactPhone);
  const editProfile = () => navigation.navigate('EditProfile');

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <ProfileCard user={user} membership={membership} />
        <ListGroup>
          <ListRow
            icon="account-edit"
            title={t('edit.title')}
            subtitle={t('edit.subtitle')}
            onPress={editProfile}
          />
          <ListRow
            icon="phone-alert"
            title={t('emergency.title')}
            subtitle={emergencyContact || t('emergency.missing')}
            onPress={editProfile}
          />
          <ListRow
            icon="cog"
            title={t('settings:title')}
            subtitle={t('settingsSubtitle')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListGroup>
        {membership.status !== 'suspended' && <ProfileLinks userId={user.id} />}
      </ScrollContent>
    </Screen>
  );
};

export default ProfileScreen;
