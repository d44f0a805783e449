import { useTranslation } from 'react-i18next';
import { useGetTournamentQuery } from '../../../api';
import { Banner, EmptyState, Gutter, QueryView, Screen, Skeleton } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { isActive } from '../../tournaments/status';
import MatchHistory from '../components/MatchHistory';
import MatchPad from '../components/MatchPad';
import { formatMatchTitle } from '../labels';
import { hasBothAthletes } from '../matches';
import useBracket from '../useBracket';

const MatchResultScreen = ({ route }) => {
  const { tournamentId, matchId } = route.params;
  const { t } = useTranslation('brackets');
  const tournamentQuery = useGetTournamentQuery({ tournamentId });
  const { query: bracketQuery, matches } = useBracket(tournamentId);
  const tournament = tournamentQuery.currentData;
  const match = matches.find(other => other.id === matchId && hasBothAthletes(other));
  const subtitle = joinDetails(match && formatMatchTitle(match), match?.division, tournament?.name);

  if (match && tournament?.isOfficial && isActive(tournament)) {
    return <MatchPad tournament={tournament} matches={matches} match={match} subtitle={subtitle} />;
  }

  const renderContent = () =>
    match ? (
      <>
        {!isActive(tournament) && (
          <Gutter>
            <Banner icon="lock-outline" message={t(`scoring:locked.${tournament.status}`)} />
          </Gutter>
        )}
        <MatchHistory matchId={matchId} />
      </>
    ) : (
      <EmptyState icon="tournament" title={t('undecided')} message={t('result.unavailable')} />
    );

  return (
    <Screen title={t('result.title')} subtitle={subtitle}>
      <QueryView
        query={tournament ? bracketQuery : tournamentQuery}
        skeleton={<Skeleton cardHeights={[128, 320]} rowCount={0} />}
        isScrollable={false}
        hasOfflineBanner={false}
      >
        {renderContent}
      </QueryView>
    </Screen>
  );
};

export default MatchResultScreen;
