import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList } from '../../../components';
import { useIsGuest } from '../../clubs/hooks';
import { findViewerRelation } from '../standings';
import useStandings from '../useStandings';
import DivisionBar from './DivisionBar';
import ResultsHeader from './ResultsHeader';
import StandingRow from './StandingRow';

/** @param {{tournament: import('../../../api/generated/types').Tournament}} props */
const ResultsTab = ({ tournament }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const isGuest = useIsGuest();
  const { query, rows, division, setDivision } = useStandings(tournament.id);
  const resultRows = rows.filter(row => row.total !== null || row.status);
  const openAthlete = useCallback(
    userId => navigation.navigate('AthleteResults', { userId }),
    [navigation],
  );

  return (
    <>
      <DivisionBar divisions={tournament.divisions} value={division} onChange={setDivision} />
      <QueryList
        query={query}
        hasOfflineBanner={false}
        getItems={() => resultRows}
        keyExtractor={row => row.userId}
        header={<ResultsHeader tournament={tournament} rows={resultRows} division={division} />}
        renderItem={({ item }) => (
          <StandingRow
            row={item}
            disciplineKey={tournament.discipline}
            relation={findViewerRelation(tournament, item.userId)}
            isExpanded
            onPress={isGuest ? undefined : openAthlete}
          />
        )}
        emptyState={
          <EmptyState icon="trophy" title={t('noResults')} message={t('noResultsMessage')} />
        }
      />
    </>
  );
};

export default ResultsTab;
