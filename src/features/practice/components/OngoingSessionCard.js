import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Icon, ProgressBar, Row, Text } from '../../../components';
import { formatDay } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useDiscipline } from '../../disciplines/hooks';
import { formatScore } from '../../disciplines/scores';
import { SHOTS_PER_SERIES } from '../entries';
import { sumSession } from '../statistics';

/** @param {{session: import('../../../api/generated/types').PracticeSession}} props */
const OngoingSessionCard = ({ session, isOwnSession }) => {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const discipline = useDiscipline(session.discipline);
  const { total, shotCount } = sumSession(session);
  const plannedCount = session.seriesCount * SHOTS_PER_SERIES;
  const progress = t('list.progress', { entered: shotCount, planned: plannedCount });
  const screen = isOwnSession ? 'PracticeEntry' : 'PracticeSummary';

  return (
    <Card isHighlighted onPress={() => navigation.navigate(screen, { sessionId: session.id })}>
      <Row gap="sm">
        <Column flex={1} align="flex-start" gap="xs">
          <Badge tone="accent" icon="play" label={t('ongoing')} />
          <Text variant="subheading">{t(`disciplines.${session.discipline}`)}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(formatDay(session.date), progress)}
          </Text>
        </Column>
        {discipline && (
          <Text variant="title" isNumeric>
            {formatScore(total, discipline)}
          </Text>
        )}
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
      <ProgressBar fraction={shotCount / plannedCount} label={progress} />
    </Card>
  );
};

export default OngoingSessionCard;
