import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, GoldSurface, Icon, Row, Text, Touchable } from '../../../components';
import { radius, spacing } from '../../../theme';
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
      <GoldSurface ringSize={200} style={styles.card}>
        <Row>
          <Column flex={1} gap="xs">
            <Text variant="label" color="onAccent">
              {t('assigned.next')}
            </Text>
            <Text variant="title" color="onAccent">
              {assignment.title}
            </Text>
            <Text variant="bodySmall" weight="medium" color="onAccent">
              {joinDetails(text, getPersonName(assignment.coach))}
            </Text>
          </Column>
          <Icon name="chevron-right" color="onAccent" />
        </Row>
      </GoldSurface>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});

export default NextDrillCard;
