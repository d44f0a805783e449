import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Text } from '../../../components';
import { formatDate, formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatClockRange } from '../clockTimes';

const MAX_NAMED_LANE_COUNT = 4;

/** @param {{block: import('../../../api/generated/types').LaneBlock}} props */
const LaneBlockRow = ({ block, onPress }) => {
  const { t } = useTranslation('range');
  const { isWeekly, firstDate, lastDate, lanes } = block;
  const days = isWeekly
    ? t('blocks.weekly', { weekday: formatDate(firstDate, 'weekdayLong') })
    : formatDateRange(firstDate, lastDate);
  const validity = lastDate
    ? formatDateRange(firstDate, lastDate)
    : t('blocks.since', { date: formatDate(firstDate) });
  const laneSummary =
    lanes.length > MAX_NAMED_LANE_COUNT
      ? t('blocks.laneCount', { laneCount: lanes.length })
      : lanes.map(lane => lane.name).join(', ');

  return (
    <ListRow
      icon={isWeekly ? 'calendar-sync' : 'calendar-lock'}
      title={block.title}
      trailing={<Icon name="dots-horizontal" color="textMuted" />}
      onPress={onPress}
    >
      <Text variant="bodySmall">
        {joinDetails(days, formatClockRange(block.startsAt, block.endsAt))}
      </Text>
      <Text variant="caption" color="textMuted">
        {joinDetails(laneSummary, isWeekly && validity)}
      </Text>
    </ListRow>
  );
};

export default LaneBlockRow;
