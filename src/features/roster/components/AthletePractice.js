import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, SectionHeader } from '../../../components';
import ProgressOverview from '../../practice/components/ProgressOverview';
import SessionRow from '../../practice/components/SessionRow';
import { usePracticeTrend } from '../../practice/hooks';
import { listPersonalBestIds } from '../../practice/statistics';
import PracticeAggregates from './PracticeAggregates';

const RECENT_SESSION_COUNT = 3;

/** The coach's view of an athlete's practice. It shows `aggregates` until the trend has loaded. */
const AthletePractice = ({ userId, aggregates }) => {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const { points } = usePracticeTrend(userId);
  if (points.length === 0) {
    return <PracticeAggregates aggregates={aggregates} />;
  }

  const personalBestIds = listPersonalBestIds(points);
  const recentPoints = points.slice(-RECENT_SESSION_COUNT).reverse();
  return (
    <>
      <ProgressOverview points={points} />
      <SectionHeader
        title={t('athlete.recentSessions')}
        actionLabel={t('actions.seeAll')}
        onAction={() => navigation.navigate('PracticeList', { userId })}
      />
      <ListGroup>
        {recentPoints.map(point => (
          <SessionRow
            key={point.id}
            point={point}
            isPersonalBest={personalBestIds.includes(point.id)}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default AthletePractice;
