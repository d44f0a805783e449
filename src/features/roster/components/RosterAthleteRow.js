import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, ListRow, Text } from '../../../components';
import { formatDay } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import { formatRate } from '../attendance';

/** @param {{athlete: import('../../../api/generated/types').RosterAthlete}} props */
const RosterAthleteRow = ({ athlete }) => {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const { lastPracticeDate, attendanceRate } = athlete;

  const rate = attendanceRate !== null && (
    <Column align="flex-end">
      <Text variant="subheading" isNumeric>
        {formatRate(attendanceRate)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('statuses.present')}
      </Text>
    </Column>
  );

  return (
    <ListRow
      leading={<Avatar person={athlete} />}
      title={getPersonName(athlete)}
      subtitle={
        lastPracticeDate
          ? t('athlete.lastPractice', { date: formatDay(lastPracticeDate) })
          : t('practice:list.emptyTitle')
      }
      trailing={rate}
      onPress={() => navigation.navigate('AthleteDetail', { userId: athlete.id })}
    />
  );
};

export default RosterAthleteRow;
