import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

const COLLAPSED_ROW_COUNT = 4;

/** @param {{tournaments: import('../../../api/generated/types').ParticipationReportTournament[]}} props */
const TournamentStarts = ({ tournaments }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader
        title={t('sources.tournaments')}
        actionLabel={t('actions.seeAll')}
        onAction={tournaments.length > rowCount ? () => setRowCount(tournaments.length) : undefined}
      />
      <ListGroup>
        {tournaments.slice(0, rowCount).map(({ id, name, startDate, discipline, startCount }) => (
          <ListRow
            key={id}
            icon="trophy"
            title={name}
            subtitle={joinDetails(formatDate(startDate), t(`disciplines.${discipline}`))}
            trailing={
              <Text variant="heading" isNumeric>
                {formatNumber(startCount)}
              </Text>
            }
            onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default TournamentStarts;
