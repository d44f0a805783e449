import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Text } from '../../../components';

/** What an official can do with an existing bracket. */
const BracketActions = ({ tournament, hasUndecidedMatches }) => {
  const { t } = useTranslation('brackets');
  const navigation = useNavigation();
  const params = { tournamentId: tournament.id };

  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t('officialHint')}
      </Text>
      {tournament.isOrganizer && (
        <ListGroup>
          {hasUndecidedMatches && (
            <ListRow
              icon="clock-outline"
              title={t('schedule.title')}
              onPress={() => navigation.navigate('MatchSchedule', params)}
            />
          )}
          <ListRow
            icon="shuffle-variant"
            title={t('regenerate')}
            onPress={() => navigation.navigate('BracketForm', params)}
          />
        </ListGroup>
      )}
    </>
  );
};

export default BracketActions;
