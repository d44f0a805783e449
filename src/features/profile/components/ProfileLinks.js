import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { useIsGuest, useManagedAthletes } from '../../clubs/hooks';

/** The user's club records, as far as their roles give them any. */
const ProfileLinks = ({ userId }) => {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const athletes = useManagedAthletes();
  const isMember = !useIsGuest();
  const hasOwnRecords = isMember && athletes.some(athlete => athlete.id === userId);

  const renderLink = (key, icon, route, params) => (
    <ListRow
      icon={icon}
      title={t(`links.${key}.title`)}
      subtitle={t(`links.${key}.subtitle`)}
      onPress={() => navigation.navigate(route, params)}
    />
  );

  return (
    <>
      <SectionHeader title={t('links.title')} />
      <ListGroup>
        {hasOwnRecords && renderLink('documents', 'card-account-details', 'Documents', { userId })}
        {athletes.length > 0 && renderLink('waivers', 'file-sign', 'WaiverList')}
        {hasOwnRecords && renderLink('results', 'podium', 'AthleteResults', { userId })}
        {isMember && renderLink('family', 'human-male-female-child', 'Family')}
      </ListGroup>
    </>
  );
};

export default ProfileLinks;
