import { useTranslation } from 'react-i18next';
import { Avatar, Column, ListRow, Text } from '../../../components';
import { formatDay, formatTime, toDate } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub } from '../../clubs/hooks';

/** @param {{checkIn: import('../../../api/generated/types').CheckIn}} props */
const RangeLogRow = ({ checkIn }) => {
  const { t } = useTranslation('checkIn');
  const { timezone } = useCurrentClub();
  const name = getPersonName(checkIn.createdBy);
  return (
    <ListRow
      leading={<Avatar person={checkIn.user} />}
      title={getPersonName(checkIn.user)}
      subtitle={joinDetails(...checkIn.tournamentNames, ...checkIn.laneNames) || t('walkIn')}
      trailing={
        <Column align="flex-end">
          <Text variant="subheading" isNumeric>
            {formatTime(checkIn.createdAt, timezone)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDay(toDate(checkIn.createdAt, timezone), timezone)}
          </Text>
        </Column>
      }
    >
      <Text variant="caption" color={checkIn.isOverride ? 'warning' : 'textMuted'}>
        {checkIn.isOverride ? t('log.overriddenBy', { name }) : t('log.checkedInBy', { name })}
      </Text>
    </ListRow>
  );
};

export default RangeLogRow;
