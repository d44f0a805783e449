import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Text } from '../../../components';
import { formatDay } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useDiscipline } from '../../disciplines/hooks';
import { formatScore } from '../../disciplines/scores';

/** @param {{point: import('../../../api/generated/types').PracticePoint}} props */
const SessionRow = ({ point, isPersonalBest }) => {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const discipline = useDiscipline(point.discipline);

  const score = discipline && (
    <Column align="flex-end">
      <Text variant="heading" isNumeric>
        {formatScore(point.total, discipline)}
      </Text>
      {isPersonalBest && (
        <Text variant="micro" color="accentText">
          {t('personalBest')}
        </Text>
      )}
    </Column>
  );

  return (
    <ListRow
      icon={isPersonalBest ? 'star' : 'bullseye'}
      tone={isPersonalBest ? 'accent' : 'neutral'}
      title={formatDay(point.date)}
      subtitle={joinDetails(
        t(`disciplines.${point.discipline}`),
        t('shotCount', { count: point.shotCount }),
      )}
      trailing={score}
      onPress={() => navigation.navigate('PracticeSummary', { sessionId: point.id })}
    />
  );
};

export default SessionRow;
