import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, Card, Column, Text, TextButton } from '../../../components';
import { switchClub } from '../../clubs/clubsSlice';
import useArchiveClub from '../../clubs/useArchiveClub';

/** The two ways to release a club whose only organizer wants to leave. */
const SoleOrganizerCard = ({ club }) => {
  const { t } = useTranslation('privacy');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [confirmArchive, isArchiving] = useArchiveClub(club);

  const openMemberList = () => {
    dispatch(switchClub(club.id));
    navigation.navigate('MemberList');
  };

  return (
    <Card isHighlighted>
      <Column gap="xs">
        <Text variant="heading">{club.name}</Text>
        <Text variant="bodySmall" color="textMuted">
          {t('organizer.message')}
        </Text>
      </Column>
      <Column gap="xs">
        <Button label={t('organizer.handOver')} onPress={openMemberList} />
        <TextButton
          label={t('clubs:settings.archive')}
          color="danger"
          disabled={isArchiving}
          onPress={confirmArchive}
        />
      </Column>
    </Card>
  );
};

export default SoleOrganizerCard;
