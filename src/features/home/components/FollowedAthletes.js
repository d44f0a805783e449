import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ListGroup, ListRow, Row, SectionHeader } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { useHasRole, useIsGuest } from '../../clubs/hooks';

/** @param {{athletes: import('../../../api/generated/types').Person[]}} props */
const FollowedAthletes = ({ athletes }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isFollower = useHasRole('follower');
  const isGuest = useIsGuest();
  const openFamily = () => navigation.navigate('Family');

  const renderAthlete = athlete => {
    const name = getPersonName(athlete);
    const buttons = (
      <Row gap="sm">
        <IconButton
          icon="bullseye-arrow"
          label={t('following.practice', { name })}
          onPress={() => navigation.navigate('PracticeList', { userId: athlete.id })}
        />
        <IconButton
          icon="medal-outline"
          label={t('following.results', { name })}
          onPress={() => navigation.navigate('AthleteResults', { userId: athlete.id })}
        />
      </Row>
    );
    return (
      <ListRow
        key={athlete.id}
        leading={<Avatar person={athlete} />}
        title={name}
        subtitle={t('following.hint')}
        trailing={buttons}
      />
    );
  };

  if (isGuest || (athletes.length === 0 && !isFollower)) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('following.title')}
        isLarge
        actionLabel={t('following.manage')}
        onAction={openFamily}
      />
      <ListGroup>
        {athletes.map(renderAthlete)}
        {athletes.length === 0 && (
          <ListRow
            icon="account-heart"
            title={t('following.emptyTitle')}
            subtitle={t('following.emptyHint')}
            onPress={openFamily}
          />
        )}
      </ListGroup>
    </>
  );
};

export default FollowedAthletes;
