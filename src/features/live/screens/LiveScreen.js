import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useGetTournamentQuery } from '../../../api';
import { Card, QueryView, Screen, SectionHeader, Skeleton, SwitchRow } from '../../../components';
import Broadcast from '../components/Broadcast';
import FollowedAthleteCard from '../components/FollowedAthleteCard';
import LatestScores from '../components/LatestScores';
import LiveHeader from '../components/LiveHeader';
import { selectIsTickerVisible, setIsTickerVisible } from '../liveSlice';
import useTicker from '../useTicker';

const LiveScreen = ({ navigation, route }) => {
  const { tournamentId } = route.params;
  const { t } = useTranslation('live');
  const dispatch = useDispatch();
  const isTickerVisible = useSelector(selectIsTickerVisible);
  const tournamentQuery = useGetTournamentQuery({ tournamentId });
  const tickerQuery = useTicker(tournamentId);
  const tournament = tournamentQuery.currentData;
  const skeleton = <Skeleton cardHeights={[220, 56]} rowCount={4} />;

  const renderContent = ticker => (
    <>
      <Broadcast tournament={tournament} ticker={ticker} isTickerVisible={isTickerVisible} />
      <Card isFlush>
        <SwitchRow
          title={t('ticker')}
          value={isTickerVisible}
          onChange={value => dispatch(setIsTickerVisible(value))}
        />
      </Card>
      {ticker.followed.length > 0 && <SectionHeader title={t('following')} />}
      {ticker.followed.map(followed => (
        <FollowedAthleteCard key={followed.standing.userId} followed={followed} ticker={ticker} />
      ))}
      <SectionHeader
        title={t('latestScores')}
        actionLabel={t('standings')}
        onAction={() =>
          navigation.navigate('TournamentDetail', { tournamentId, tab: 'standings' }, { pop: true })
        }
      />
      <LatestScores ticker={ticker} />
    </>
  );

  return (
    <Screen header={<LiveHeader tournament={tournament} tickerQuery={tickerQuery} />}>
      <QueryView query={tournament ? tickerQuery : tournamentQuery} skeleton={skeleton}>
        {renderContent}
      </QueryView>
    </Screen>
  );
};

export default LiveScreen;
