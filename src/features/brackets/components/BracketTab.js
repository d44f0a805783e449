import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  Column,
  EmptyState,
  QueryList,
  SectionHeader,
  Skeleton,
} from '../../../components';
import Podium from '../../results/components/Podium';
import { isActive } from '../../tournaments/status';
import { formatMatchTitle, formatRound } from '../labels';
import { listNextMatches } from '../matches';
import useBracket from '../useBracket';
import BracketActions from './BracketActions';
import BracketBranch from './BracketBranch';
import MatchCard from './MatchCard';

/** One round beside the next, so that a bracket of any size keeps full-size cards. */
const BracketTab = ({ tournament }) => {
  const { t } = useTranslation('brackets');
  const navigation = useNavigation();
  const { query, matches: allMatches, getSyncState } = useBracket(tournament.id);
  const [selection, setSelection] = useState({});

  const divisions = [...new Set(allMatches.map(match => match.division))];
  const division = divisions.includes(selection.division) ? selection.division : divisions[0];
  const matches = allMatches.filter(match => match.division === division);
  const { round, roundCount } =
    matches.find(match => match.round === selection.round) ??
    matches.find(match => !match.winnerId) ??
    matches.at(-1) ??
    {};
  const isLastRound = round === roundCount;
  const roundMatches = matches.filter(match => match.round === round);
  const medalists = query.currentData?.placements.filter(item => item.division === division) ?? [];
  const isEditable = tournament.isOfficial && isActive(tournament);

  const renderMatch = match => (
    <MatchCard
      tournament={tournament}
      match={match}
      syncState={getSyncState(match)}
      isLarge={isLastRound}
    />
  );

  const renderItem = ({ item: match }) =>
    isLastRound ? (
      <Column gap="sm">
        <SectionHeader title={formatMatchTitle(match)} />
        {renderMatch(match)}
      </Column>
    ) : (
      <BracketBranch
        upperMatch={renderMatch(match)}
        lowerMatch={renderMatch(roundMatches.find(other => other.slot === match.slot + 1))}
        nextMatch={renderMatch(listNextMatches(matches, match)[0])}
      />
    );

  const openForm = () => navigation.navigate('BracketForm', { tournamentId: tournament.id });

  return (
    <>
      {Boolean(division) && (
        <ChipBar
          options={divisions.map(name => ({ value: name, label: name }))}
          value={division}
          onChange={name => setSelection({ division: name })}
        />
      )}
      <ChipBar
        options={matches
          .filter(match => match.slot === 1)
          .map(match => ({ value: match.round, label: formatRound(match) }))}
        value={round}
        onChange={number => setSelection({ division, round: number })}
      />
      <QueryList
        key={`${division}:${round}`}
        query={query}
        skeleton={<Skeleton cardHeights={[82, 82, 82, 82]} rowCount={0} />}
        hasOfflineBanner={false}
        layout="cards"
        getItems={() => roundMatches.filter(match => isLastRound || match.slot % 2 === 1)}
        renderItem={renderItem}
        header={isLastRound && medalists.length > 0 && <Podium medalists={medalists} />}
        footer={
          isEditable &&
          matches.length > 0 && (
            <BracketActions
              tournament={tournament}
              hasUndecidedMatches={allMatches.some(match => !match.winnerId)}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="tournament"
            title={t('empty')}
            message={t('emptyMessage')}
            actionLabel={t('generate')}
            onAction={isEditable && tournament.isOrganizer ? openForm : undefined}
          />
        }
      />
    </>
  );
};

export default BracketTab;
