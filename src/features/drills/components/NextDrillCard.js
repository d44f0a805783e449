import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GoldCard, Icon, Touchable } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub } from '../../clubs/hooks';
import { describeAssignment } from '../assignmentStatus';

/** @param {{assignment: import('../../../api/generated/types').DrillAssignment}} props */
const NextDrillCard = ({ assignment }) => {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  const { text } = describeAssignment(assignment, useCurrentClub().timezone);

  return (
    <Touchable onPress={() => navigation.navigate('DrillDetail', { drillId: assignment.drillId })}>
      <GoldCard
        label={t('assigned.next')}
        title={assignment.title}
        subtitle={joinDetails(text, getPersonName(assignment.coach))}
        trailing={<Icon name="chevron-right" color="onAccent" />}
      />
    </Touchable>
  );
};

export default NextDrillCard;
