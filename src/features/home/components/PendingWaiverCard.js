import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, CountBadge, ListRow } from '../../../components';
import { spacing } from '../../../theme';
import { getFirstName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useManagedAthletes } from '../../clubs/hooks';

/** @param {{waivers: import('../../../api/generated/types').AthleteWaiver[]}} props */
const PendingWaiverCard = ({ waivers }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [{ athleteId, template }] = waivers;
  const child = useManagedAthletes().find(({ id }) => id === athleteId && id !== user.id);

  const openWaiver = () =>
    navigation.navigate('SignWaiver', { templateId: template.id, userId: athleteId });

  return (
    <Card isFlush>
      <ListRow
        leading={<CountBadge count={waivers.length} />}
        title={t('waivers.title', { count: waivers.length })}
        subtitle={joinDetails(
          child && getFirstName(child.name),
          t('waivers.version', { title: template.title, version: template.version }),
        )}
        trailing={<Button label={t('waivers.sign')} isCompact onPress={openWaiver} />}
        style={styles.row}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});

export default PendingWaiverCard;
