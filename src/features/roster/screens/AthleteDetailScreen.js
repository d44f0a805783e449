import { useTranslation } from 'react-i18next';
import { useGetAthleteOverviewQuery } from '../../../api';
import {
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
} from '../../../components';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useCurrentClub } from '../../clubs/hooks';
import AssignmentRow from '../../drills/components/AssignmentRow';
import AthleteAttendanceCard from '../components/AthleteAttendanceCard';
import AthletePractice from '../components/AthletePractice';
import DocumentStatusRow from '../components/DocumentStatusRow';
import PracticeAggregates from '../components/PracticeAggregates';

const AthleteDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('roster');
  const { userId } = route.params;
  const isSelf = useCurrentUser().id === userId;
  const query = useGetAthleteOverviewQuery({ clubId: useCurrentClub().id, userId });
  const { athlete, groupNames = [] } = query.currentData ?? {};

  const renderOverview = overview => (
    <>
      <ListGroup>
        <DocumentStatusRow overview={overview} />
        <ListRow
          icon="trophy-outline"
          title={t('athlete.results')}
          onPress={() => navigation.navigate('AthleteResults', { userId })}
        />
      </ListGroup>
      {overview.isCoach ? (
        <AthletePractice userId={userId} aggregates={overview.practiceAggregates} />
      ) : (
        <PracticeAggregates aggregates={overview.practiceAggregates} />
      )}
      <SectionHeader title={t('attendance.title')} />
      <AthleteAttendanceCard overview={overview} />
      <SectionHeader title={t('training:sections.drills')} />
      <ListGroup>
        {overview.drillAssignments.map(assignment => (
          <AssignmentRow key={assignment.id} assignment={assignment} />
        ))}
        {overview.drillAssignments.length === 0 && (
          <ListRow icon="school" tone="neutral" title={t('drills:assigned.emptyTitle')} />
        )}
      </ListGroup>
    </>
  );

  const messageButton = (
    <IconButton
      icon="message-outline"
      label={t('athlete.sendMessage')}
      onPress={() => navigation.navigate('NewMessage', { recipientId: userId })}
    />
  );

  return (
    <Screen
      title={athlete ? getPersonName(athlete) : t('roles.athlete')}
      subtitle={joinDetails(...groupNames)}
      actions={athlete && !isSelf && messageButton}
    >
      <QueryView query={query} skeleton={<Skeleton cardHeights={[125, 260]} rowCount={3} />}>
        {renderOverview}
      </QueryView>
    </Screen>
  );
};

export default AthleteDetailScreen;
