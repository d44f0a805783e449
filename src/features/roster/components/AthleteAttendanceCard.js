import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatRate, STATUS_APPEARANCES } from '../attendance';

/** @param {{overview: import('../../../api/generated/types').AthleteOverview}} props */
const AthleteAttendanceCard = ({ overview: { attendanceRate, recentAttendance } }) => {
  const { t } = useTranslation('roster');
  return (
    <Card>
      <Text variant="subheading">
        {attendanceRate === null
          ? t('attendance.noRate')
          : t('attendance.rate', { rate: formatRate(attendanceRate) })}
      </Text>
      {recentAttendance.length > 0 && (
        <Row gap="xs" align="flex-start">
          {recentAttendance.map(({ date, status }, index) => (
            <Column
              key={index}
              accessible
              role="img"
              aria-label={`${formatDate(date)}: ${t(`statuses.${status}`)}`}
              flex={1}
              align="center"
              gap="xs"
            >
              <IconTile {...STATUS_APPEARANCES[status]} />
              <Text variant="caption" color="textMuted" align="center">
                {formatDate(date, 'dayMonth')}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
};

export default AthleteAttendanceCard;
