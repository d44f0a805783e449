import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useDiscipline } from '../../disciplines/hooks';
import { formatScore } from '../../disciplines/scores';

/** @param {{session: import('../../../api/generated/types').LinkedPractice}} props */
const PracticeCard = ({ session, onOpenMenu, style }) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const discipline = useDiscipline(session.discipline);
  return (
    <Card isFlush style={style}>
      <ListRow
        icon="bullseye-arrow"
        title={joinDetails(t('practice'), discipline && formatScore(session.total, discipline))}
        subtitle={joinDetails(
          t(`disciplines.${session.discipline}`),
          formatDate(session.date, 'dayMonth'),
        )}
        onPress={() => navigation.navigate('PracticeSummary', { sessionId: session.id })}
        onLongPress={onOpenMenu}
      />
    </Card>
  );
};

export default PracticeCard;
