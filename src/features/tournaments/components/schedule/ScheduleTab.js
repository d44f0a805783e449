import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetTournamentScheduleQuery } from '../../../../api';
import { EmptyState, QueryList } from '../../../../components';
import useNow from '../../../../utils/useNow';
import { getInitialGroup, listScheduleRows, searchScheduleRows } from '../../scheduleRows';
import { isActive } from '../../status';
import useAthleteMove from '../../useAthleteMove';
import MoveBar from './MoveBar';
import RelayHeading from './RelayHeading';
import ScheduleActionBar from './ScheduleActionBar';
import ScheduleFilter from './ScheduleFilter';
import ScheduleRow from './ScheduleRow';

const CLOCK_INTERVAL_MS = 60_000;
const EMPTY_SCHEDULE = { isPublished: false, relays: [], unassignedEntries: [] };

/** @param {{tournament: import('../../../../api/generated/types').Tournament}} props */
const ScheduleTab = ({ tournament }) => {
  const { t } = useTranslation('tournaments');
  const now = useNow(CLOCK_INTERVAL_MS);
  const [chosenGroup, setChosenGroup] = useState(null);
  const [search, setSearch] = useState('');
  const scheduleQuery = useGetTournamentScheduleQuery({ tournamentId: tournament.id });
  const schedule = scheduleQuery.currentData ?? EMPTY_SCHEDULE;
  const rows = useMemo(() => listScheduleRows(schedule), [schedule]);
  const move = useAthleteMove(tournament.id, schedule.isPublished);

  const canEdit = tournament.isOrganizer && isActive(tournament) && rows.length > 0;
  const canMove = canEdit && schedule.relays.length > 0;
  const athleteIds = tournament.viewerEntries.map(entry => entry.user.id);
  const group = rows.some(row => row.group === chosenGroup)
    ? chosenGroup
    : getInitialGroup(schedule, athleteIds, now);

  return (
    <>
      {schedule.relays.length > 0 && (
        <ScheduleFilter
          schedule={schedule}
          group={group}
          onGroupChange={setChosenGroup}
          onSearch={setSearch}
        />
      )}
      <QueryList
        query={scheduleQuery}
        hasOfflineBanner={false}
        getItems={() =>
          search ? searchScheduleRows(rows, search) : rows.filter(row => row.group === group)
        }
        header={
          !search &&
          rows.length > 0 && (
            <RelayHeading schedule={schedule} group={group} now={now} canMove={canMove} />
          )
        }
        renderItem={({ item }) => (
          <ScheduleRow
            row={item}
            hasRelay={Boolean(search)}
            isHighlighted={
              move.source ? move.source.id === item.id : athleteIds.includes(item.entry?.userId)
            }
            onPress={canMove && move.canSelectRow(item) ? () => move.selectRow(item) : undefined}
          />
        )}
        emptyState={
          search ? (
            <EmptyState icon="magnify" title={t('states.noMatches')} />
          ) : (
            <EmptyState
              icon="calendar-clock"
              title={t('schedule.emptyTitle')}
              message={t('schedule.emptyMessage')}
            />
          )
        }
      />
      {canEdit &&
        (move.source ? (
          <MoveBar entry={move.source.entry} onCancel={move.cancelMove} />
        ) : (
          <ScheduleActionBar tournamentId={tournament.id} schedule={schedule} />
        ))}
    </>
  );
};

export default ScheduleTab;
