import { useTranslation } from 'react-i18next';
import { useGetRosterQuery, useListRollCallsInfiniteQuery } from '../../../api';
import { getListItems } from '../../../api/pagination';
import {
  BarChart,
  Button,
  Card,
  EmptyState,
  Icon,
  ListRow,
  QueryList,
  Screen,
  Text,
} from '../../../components';
import { formatDate, formatDay } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub } from '../../clubs/hooks';
import { formatRate, mergeHistory } from '../attendance';
import useQueuedRollCalls from '../useQueuedRollCalls';

const CHART_ROLL_CALL_COUNT = 10;

const AttendanceHistoryScreen = ({ navigation, route }) => {
  const { t } = useTranslation('roster');
  const { groupId } = route.params;
  const { timezone } = useCurrentClub();
  const roster = useGetRosterQuery({ groupId }).currentData;
  const query = useListRollCallsInfiniteQuery({ groupId });
  const rollCalls = mergeHistory(
    getListItems(query.currentData),
    roster?.latestRollCall,
    useQueuedRollCalls(groupId, query),
  );
  const chartData = rollCalls
    .slice(0, CHART_ROLL_CALL_COUNT)
    .reverse()
    .map(({ date, presentCount }) => ({
      label: formatDate(date, 'dayMonth'),
      value: presentCount,
    }));

  const openRollCall = date => navigation.navigate('RollCall', { groupId, date });

  const renderRollCall = ({ date, presentCount, absentCount, excusedCount, attendanceRate }) => (
    <ListRow
      title={formatDay(date, timezone)}
      subtitle={joinDetails(
        t('counts.present', { count: presentCount }),
        absentCount > 0 && t('counts.absent', { count: absentCount }),
        excusedCount > 0 && t('counts.excused', { count: excusedCount }),
      )}
      trailing={
        attendanceRate === undefined ? (
          <Icon name="cloud-sync-outline" color="warning" />
        ) : (
          <Text variant="heading" isNumeric>
            {formatRate(attendanceRate)}
          </Text>
        )
      }
      onPress={() => openRollCall(date)}
    />
  );

  const chart = chartData.length > 1 && (
    <Card>
      <Text role="heading" variant="subheading">
        {t('attendance.chartTitle')}
      </Text>
      <BarChart
        label={t('attendance.chartTitle')}
        data={chartData}
        highlightedIndex={chartData.length - 1}
        height={120}
      />
    </Card>
  );

  return (
    <Screen
      title={t('attendance.title')}
      subtitle={roster?.group.name}
      footer={
        <Button
          icon="clipboard-check-outline"
          label={t('rollCall.take')}
          onPress={() => openRollCall()}
        />
      }
    >
      <QueryList
        query={query}
        getItems={() => rollCalls}
        keyExtractor={rollCall => rollCall.date}
        header={chart}
        renderItem={({ item }) => renderRollCall(item)}
        emptyState={
          <EmptyState
            icon="calendar-check"
            title={t('attendance.emptyTitle')}
            message={t('attendance.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default AttendanceHistoryScreen;
