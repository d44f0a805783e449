import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Button, CARD_PADDING, IconButton, ListRow } from '../../../components';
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
  const activityLines = listActivities(clearance, timezone).map(({ title, detail }) =>
    joinDetails(title, detail),
  );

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
        subtitle={activityLines.join('\n') || t('walkIn')}
        trailing={clearance.checkedInAt ? undoButton : checkInButton}
      >
        <Badge {...describeStatus(clearance, timezone)} style={styles.status} />
      </ListRow>
      {!clearance.isCleared && (
        <View style={styles.missingItems}>
          <MissingItems clearance={clearance} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start', marginTop: spacing.xs },
  missingItems: { paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
});

export default DeskRow;
