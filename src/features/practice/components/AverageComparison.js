import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text } from '../../../components';
import { formatScore } from '../../disciplines/scores';

const APPEARANCES = {
  above: { icon: 'trending-up', color: 'success' },
  below: { icon: 'trending-down', color: 'warning' },
  equal: { icon: 'trending-neutral', color: 'textMuted' },
};

/** `difference` is the result of `compareWithAverage`. */
const AverageComparison = ({ difference, discipline, isOwnSession }) => {
  const { t } = useTranslation('practice');
  const points = formatScore(Math.abs(difference), discipline);
  const side = difference > 0 ? 'above' : 'below';
  const relation = points === formatScore(0, discipline) ? 'equal' : side;
  const { icon, color } = APPEARANCES[relation];
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Column flex={1}>
        <Text variant="bodySmall" weight="medium" color={color}>
          {t(`${isOwnSession ? 'ownAverage' : 'athleteAverage'}.${relation}`, { points })}
        </Text>
      </Column>
    </Row>
  );
};

export default AverageComparison;
