import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  BottomBar,
  Button,
  combineRefetch,
  EmptyState,
  QueryList,
  SectionHeader,
  Skeleton,
} from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import SyncBanner from '../../sync/components/SyncBanner';
import { usePracticeSessions, usePracticeTrend } from '../hooks';
import { listPersonalBestIds, sumSession } from '../statistics';
import OngoingSessionCard from './OngoingSessionCard';
import ProgressOverview from './ProgressOverview';
import SessionRow from './SessionRow';

/** An athlete's trend and sessions. Only their own list can start and continue one. */
const PracticeList = ({ userId }) => {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const isOwnList = useCurrentUser().id === userId;
  const { query, sessions } = usePracticeSessions(userId);
  const trend = usePracticeTrend(userId);
  const personalBestIds = listPersonalBestIds(trend.points);
  const ongoingSessions = sessions.filter(session => session.status === 'ongoing');
  const finishedSessions = sessions.filter(session => session.status === 'finished');

  const listQuery = {
    ...combineRefetch(query, trend.query),
    // Sessions on this phone are listed even if the server's list has never loaded.
    currentData: query.currentData || sessions.length > 0 ? finishedSessions : undefined,
  };

  const header = sessions.length > 0 && (
    <>
      {isOwnList && <SyncBanner />}
      {ongoingSessions.map(session => (
        <OngoingSessionCard key={session.id} session={session} isOwnSession={isOwnList} />
      ))}
      <ProgressOverview points={trend.points} />
      {finishedSessions.length > 0 && <SectionHeader title={t('stats.sessions')} />}
    </>
  );

  const emptyState = (
    <EmptyState
      icon="bullseye-arrow"
      title={t('list.emptyTitle')}
      message={isOwnList ? t('list.emptyMessage') : t('list.emptyAthleteMessage')}
    />
  );

  return (
    <>
      <QueryList
        query={listQuery}
        skeleton={<Skeleton cardHeights={[260]} />}
        hasOfflineBanner={Boolean(query.currentData)}
        header={header}
        renderItem={({ item }) => (
          <SessionRow
            point={{ ...item, ...sumSession(item) }}
            isPersonalBest={personalBestIds.includes(item.id)}
          />
        )}
        emptyState={sessions.length === 0 ? emptyState : null}
      />
      {isOwnList && (
        <BottomBar>
          <Button
            icon="bullseye-arrow"
            label={t('start.title')}
            onPress={() => navigation.navigate('StartPractice')}
          />
        </BottomBar>
      )}
    </>
  );
};

export default PracticeList;
