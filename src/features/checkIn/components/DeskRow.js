import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  CARD_PADDING,
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub } from '../../clubs/hooks';
import { describeStatus, listActivities } from '../clearance';
import useCheckIn from '../useCheckIn';
import MissingItems from './MissingItems';

/** @param {{clearance: import('../../../api/generated/types').Clearance}} props */
const DeskRow = ({ clearance, tournamentId }) => {
  const { t } = useTranslation('checkIn');
  const { timezone } = useCurrentClub();
  const { canCheckIn, submitCheckIn, isSubmitting, revertCheckIn } = useCheckIn(
    clearance,
    tournamentId,
  );
  const name = getPersonName(clearance.person);
  const activities = listActivities(clearance, timezone);

  const undoButton = (
    <IconButton
      variant="plain"
      icon="undo-variant"
      label={`${t('undo.action')}: ${name}`}
      onPress={() => revertCheckIn()}
    />
  );
  const checkInButton = canCheckIn && (
    <Button
      isCompact
      variant={clearance.isCleared ? 'primary' : 'secondary'}
      label={t('desk.checkIn')}
      aria-label={`${t('desk.checkIn')}: ${name}`}
      isBusy={isSubmitting}
      onPress={() => submitCheckIn()}
    />
  );

  return (
    <View>
      <ListRow
        leading={<Avatar person={clearance.person} />}
        title={name}
        trailing={clearance.checkedInAt ? undoButton : checkInButton}
      >
        <Badge {...describeStatus(clearance, timezone)} style={styles.status} />
      </ListRow>
      <Column gap="xs" style={styles.details}>
        {activities.map(({ key, icon, title, detail }) => (
          <Row key={key} gap="sm">
            <Icon name={icon} size={14} color="textMuted" />
            <Text variant="caption" color="textMuted" style={styles.activity}>
              {joinDetails(title, detail)}
            </Text>
          </Row>
        ))}
        {!clearance.isCleared && <MissingItems clearance={clearance} style={styles.missingItems} />}
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start', marginTop: 2 },
  details: { paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
  activity: { flex: 1 },
  missingItems: { marginTop: spacing.xs },
});

export default DeskRow;
