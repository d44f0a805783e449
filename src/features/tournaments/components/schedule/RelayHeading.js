import { useTranslation } from 'react-i18next';
import { Badge, Banner, Column, Row, Text } from '../../../../components';
import { formatDay, formatTimeRange, toDate } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { useCurrentClub } from '../../../clubs/hooks';

/** @param {{schedule: import('../../../../api/generated/types').TournamentSchedule}} props */
const RelayHeading = ({ schedule, group, now, canMove }) => {
  const { t } = useTranslation('tournaments');
  const { timezone } = useCurrentClub();
  const relay = schedule.relays.find(({ number }) => number === group);

  if (!relay) {
    return <Banner message={t(canMove ? 'schedule.assignHint' : 'schedule.noLanesYet')} />;
  }
  const athleteCount = relay.assignments.filter(assignment => assignment.entry).length;
  const isInProgress = Date.parse(relay.start) <= now && now < Date.parse(relay.end);

  return (
    <Row>
      <Column flex={1}>
        <Text role="heading" variant="heading" isNumeric>
          {formatTimeRange(relay.start, relay.end, timezone)}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatDay(toDate(relay.start, timezone), timezone),
            canMove ? t('schedule.moveHint') : t('athletes', { count: athleteCount }),
          )}
        </Text>
      </Column>
      {!schedule.isPublished && <Badge tone="info" label={t('statuses.draft')} />}
      {schedule.isPublished && isInProgress && (
        <Badge tone="success" label={t('schedule.inProgress')} />
      )}
    </Row>
  );
};

export default RelayHeading;
