import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, CARD_PADDING, Icon, ListRow, Row, Text } from '../../../components';
import { spacing, useStyles } from '../../../theme';
import { useHasRole, useManagedAthletes } from '../../clubs/hooks';
import {
  getDeskRemedy,
  getReasonIcon,
  getReasonKey,
  getReasonLabel,
  getRemedy,
} from '../eligibility';

/**
 * Lists what the athlete lacks, or renders nothing. The athlete and their guardians get the
 * athlete's remedies, an organizer gets the desk's, and anyone else sees the reasons only.
 *
 * @param {{reasons: import('../../../api/generated/types').IneligibilityReason[]}} props
 */
const EligibilityNotice = ({ reasons, athleteId, title }) => {
  const { t } = useTranslation('waivers');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isManaged = useManagedAthletes().some(athlete => athlete.id === athleteId);
  const isOrganizer = useHasRole('organizer');

  if (reasons.length === 0) {
    return null;
  }

  const renderRemedy = reason => {
    const { label, screen, params } = (isManaged ? getRemedy : getDeskRemedy)(reason, athleteId);
    return (
      <Button
        isCompact
        label={label}
        aria-label={`${label}: ${reason.subjectName ?? getReasonLabel(reason)}`}
        onPress={() => navigation.navigate(screen, params)}
      />
    );
  };

  return (
    <Card isFlush>
      <Row gap="sm" style={styles.header}>
        <Icon name="lock-outline" size={16} color="warning" />
        <Text
          role="heading"
          variant="bodySmall"
          weight="semibold"
          color="warning"
          style={styles.title}
        >
          {title ?? t('notice.title')}
        </Text>
      </Row>
      {reasons.map(reason => (
        <ListRow
          key={getReasonKey(reason)}
          icon={getReasonIcon(reason)}
          title={reason.subjectName ?? getReasonLabel(reason)}
          subtitle={reason.subjectName ? getReasonLabel(reason) : undefined}
          trailing={(isManaged || isOrganizer) && renderRemedy(reason)}
        />
      ))}
    </Card>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: {
      paddingHorizontal: CARD_PADDING,
      paddingVertical: spacing.md,
      backgroundColor: colors.warningBackground,
    },
    title: { flex: 1 },
  });

export default EligibilityNotice;
