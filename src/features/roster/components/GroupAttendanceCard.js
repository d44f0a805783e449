import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { formatDay } from '../../../utils/dates';
import { useCurrentClub } from '../../clubs/hooks';
import { formatRate, summarizeRollCalls } from '../attendance';

/** @param {{roster: import('../../../api/generated/types').Roster}} props */
const GroupAttendanceCard = ({ roster, queuedRollCalls }) => {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const { timezone } = useCurrentClub();
  const [latest] = summarizeRollCalls([roster.latestRollCall, ...queuedRollCalls]);

  const describeRollCall = ({ date, presentCount, absentCount, excusedCount }) =>
    t('attendance.latest', {
      day: formatDay(date, timezone),
      present: presentCount,
      total: presentCount + absentCount + excusedCount,
    });

  return (
    <ListGroup>
      <ListRow
        icon="calendar-check"
        title={
          roster.attendanceRate === null
            ? t('attendance.history')
            : t('attendance.rate', { rate: formatRate(roster.attendanceRate) })
        }
        subtitle={latest ? describeRollCall(latest) : t('attendance.emptyTitle')}
        onPress={() => navigation.navigate('AttendanceHistory', { groupId: roster.group.id })}
      />
    </ListGroup>
  );
};

export default GroupAttendanceCard;
