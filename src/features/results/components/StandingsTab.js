import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, ListGroup, QueryList } from '../../../components';
import { toggleItem } from '../../../utils/arrays';
import { isActive } from '../../tournaments/status';
import { findViewerRelation } from '../standings';
import useStandings from '../useStandings';
import DivisionBar from './DivisionBar';
import StandingRow from './StandingRow';

// The viewer's athletes are repeated above the list when they are further down than this.
const FIRST_SCREEN_ROW_COUNT = 6;

/** @param {{tournament: import('../../../api/generated/types').Tournament}} props */
const StandingsTab = ({ tournament }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { query, rows, division, setDivision } = useStandings(tournament.id);
  const [toggledIds, setToggledIds] = useState([]);
  const toggleRow = useCallback(userId => setToggledIds(ids => toggleItem(ids, userId)), []);
  const canScore = tournament.isOfficial && isActive(tournament);
  const openScoreEntry = () => navigation.navigate('ScoreEntry', { tournamentId: tournament.id });

  const getRowProps = row => {
    const relation = findViewerRelation(tournament, row.userId);
    // The viewer's athletes start expanded.
    const isExpanded = Boolean(relation) !== toggledIds.includes(row.userId);
    return { row, relation, isExpanded, disciplineKey: tournament.discipline, onPress: toggleRow };
  };

  const renderHeader = () => {
    if (rows.length > 0 && rows.every(row => row.total === null)) {
      return (
        <Banner
          message={t('noScoresMessage')}
          actionLabel={t('enterScores')}
          onAction={canScore ? openScoreEntry : undefined}
        />
      );
    }
    const pinnedRows = rows
      .slice(FIRST_SCREEN_ROW_COUNT)
      .filter(row => row.rank !== null && findViewerRelation(tournament, row.userId));
    return (
      pinnedRows.length > 0 && (
        <ListGroup>
          {pinnedRows.map(row => (
            <StandingRow key={row.userId} {...getRowProps(row)} />
          ))}
        </ListGroup>
      )
    );
  };

  return (
    <>
      <DivisionBar divisions={tournament.divisions} value={division} onChange={setDivision} />
      <QueryList
        query={query}
        hasOfflineBanner={false}
        getItems={() => rows}
        keyExtractor={row => row.userId}
        header={renderHeader()}
        renderItem={({ item }) => <StandingRow {...getRowProps(item)} />}
        emptyState={
          <EmptyState icon="podium" title={t('noEntries')} message={t('noEntriesMessage')} />
        }
      />
    </>
  );
};

export default StandingsTab;
