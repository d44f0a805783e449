import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar, ChoiceRow, ListGroup, ListRow, Sheet } from '../../../components';
import { formatRoles } from '../../members/roles';
import { selectOwnMemberships, switchClub } from '../clubsSlice';
import { useMembership } from '../hooks';

const ClubSwitcherSheet = ({ onClose }) => {
  const { t } = useTranslation('clubs');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const currentMembership = useMembership();
  const memberships = useSelector(selectOwnMemberships).map(({ membership }) => membership);

  const selectClub = clubId => {
    onClose();
    dispatch(switchClub(clubId));
  };

  const openScreen = (name, params) => {
    onClose();
    navigation.navigate(name, params);
  };

  return (
    <Sheet title={t('switcher.title')} onClose={onClose}>
      <ListGroup>
        {memberships.map(({ id, club, roles, status }) => (
          <ChoiceRow
            key={id}
            leading={<Avatar person={club} isProminent={id === currentMembership.id} />}
            title={club.name}
            subtitle={status === 'active' ? formatRoles(roles) : t(`members:status.${status}`)}
            isSelected={id === currentMembership.id}
            onPress={() => selectClub(club.id)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        {currentMembership.status !== 'suspended' && (
          <ListRow
            icon="card-account-details-outline"
            tone="neutral"
            title={t('switcher.ownMembership')}
            onPress={() => openScreen('MemberDetail', { membershipId: currentMembership.id })}
          />
        )}
        <ListRow
          icon="account-group"
          tone="neutral"
          title={t('join.title')}
          onPress={() => openScreen('JoinClub')}
        />
        <ListRow
          icon="shield-plus"
          tone="neutral"
          title={t('create.title')}
          onPress={() => openScreen('CreateClub')}
        />
      </ListGroup>
    </Sheet>
  );
};

export default ClubSwitcherSheet;
