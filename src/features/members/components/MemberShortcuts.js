import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import { useHasRole, useIsGuest, useIsParticipant, useManagedAthletes } from '../../clubs/hooks';

/** @param {{member: import('../../../api/generated/types').MemberDetail}} props */
const MemberShortcuts = ({ member }) => {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const userId = member.person.id;
  const isSelf = useCurrentUser().id === userId;
  const isGuest = useIsGuest();
  const managedAthletes = useManagedAthletes();
  const canActForMember =
    useHasRole('organizer') || managedAthletes.some(({ id }) => id === userId);
  const canMessage = useIsParticipant() && !isSelf && member.standing?.hasLogin !== false;

  return (
    <ListGroup>
      {member.details && (
        <ListRow
          icon="card-account-details-outline"
          title={t('detail.documents')}
          subtitle={t('detail.documentsHint')}
          onPress={() => navigation.navigate('Documents', { userId })}
        />
      )}
      {canActForMember && member.standing?.status !== 'guest' && (
        <ListRow
          icon="wallet-outline"
          title={t('detail.balance')}
          onPress={() => navigation.navigate('Balance', { userId })}
        />
      )}
      {member.roles.includes('athlete') && !isGuest && (
        <ListRow
          icon="trophy-outline"
          title={t('detail.results')}
          onPress={() => navigation.navigate('AthleteResults', { userId })}
        />
      )}
      {canMessage && (
        <ListRow
          icon="message-outline"
          title={t('detail.message')}
          onPress={() => navigation.navigate('NewMessage', { recipientId: userId })}
        />
      )}
    </ListGroup>
  );
};

export default MemberShortcuts;
