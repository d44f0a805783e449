import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { getPersonName } from '../../../utils/people';
import { abbreviateName } from '../../results/names';

const SINGLE_DIGIT_ROUND_COUNT = 3;

const MatchSide = ({ match, side, isLarge }) => {
  const { t } = useTranslation('brackets');
  const variant = isLarge ? 'heading' : 'bodySmall';
  const isInContention = side.userId !== null && [null, side.userId].includes(match.winnerId);
  const placeholder = match.isBye ? t('bye') : t('undecided');
  const name = isLarge || !side.name ? getPersonName(side) : abbreviateName(side.name);

  return (
    <Row style={[styles.side, isLarge && styles.largeSide]}>
      <Text
        variant="caption"
        color="textMuted"
        isNumeric
        style={match.roundCount > SINGLE_DIGIT_ROUND_COUNT && styles.wideSeed}
      >
        {side.seed}
      </Text>
      <Text
        variant={variant}
        weight={isInContention ? 'semibold' : 'regular'}
        color={isInContention ? 'text' : 'textMuted'}
        numberOfLines={isLarge ? 2 : 1}
        style={styles.name}
      >
        {side.userId ? name : placeholder}
      </Text>
      {side.score !== null && (
        <Text
          variant={variant}
          weight="bold"
          color={isInContention ? 'accentText' : 'textMuted'}
          isNumeric
        >
          {formatNumber(side.score)}
        </Text>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  side: { gap: 6, minHeight: 40 },
  largeSide: { gap: spacing.md, minHeight: 56, paddingHorizontal: spacing.xs },
  wideSeed: { minWidth: 15 },
  name: { flex: 1 },
});

export default MatchSide;
