import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { Banner, Card, Row, Stepper, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatScore, formatScoreText, validateSeries } from '../../disciplines/scores';
import useScoreText from '../../disciplines/useScoreText';

/**
 * The score being typed and its inner tens. The state is here, so that a key press renders nothing
 * else. `ref` has `pressKey(key)` and `readValue()`, which returns null while the input is invalid.
 */
const SeriesInput = ({ ref, series, savedScore, discipline, isCompact }) => {
  const { t } = useTranslation('scoring');
  const { text, score, pressKey } = useScoreText(savedScore?.score);
  const [editedInnerTens, setEditedInnerTens] = useState(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  // Null means "not counted", which keeps an imported total of inner tens in force.
  const innerTens = editedInnerTens ?? savedScore?.innerTens ?? null;
  const error = score !== null && validateSeries(discipline, score, innerTens ?? 0);
  const isMissing = score === null && wasSubmitted;

  useImperativeHandle(ref, () => ({
    pressKey,
    readValue: () => {
      setWasSubmitted(true);
      return score === null || error ? null : { score, innerTens };
    },
  }));

  const cardStyle = [styles.card, isCompact && styles.compactCard];
  const typedColor = error ? 'danger' : 'text';

  return (
    <>
      <Row align="stretch" style={styles.row}>
        <Card isHighlighted accessible style={[cardStyle, styles.scoreCard]}>
          <Text variant="label" color="textMuted">
            {t('results:series', { number: series })}
          </Text>
          <Text
            variant={isCompact ? 'display' : 'displayLarge'}
            color={text ? typedColor : 'textMuted'}
            aria-live="polite"
            numberOfLines={1}
            adjustsFontSizeToFit
            isNumeric
          >
            {formatScoreText(text) || formatScore(score, discipline)}
          </Text>
        </Card>
        <Card style={[cardStyle, styles.innerTensCard]}>
          <Text variant="label" color="textMuted">
            {t('innerTens')}
          </Text>
          <Row style={styles.stepper}>
            <Stepper
              label={t('innerTens')}
              value={innerTens ?? 0}
              max={discipline.shotsPerSeries}
              onChange={setEditedInnerTens}
            />
          </Row>
        </Card>
      </Row>
      {(error || isMissing) && (
        <Banner tone="danger" message={error ? getErrorMessage(error) : t('scoreMissing')} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  card: { gap: 0 },
  compactCard: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  scoreCard: { flex: 1 },
  innerTensCard: { alignItems: 'center' },
  stepper: { flexGrow: 1 },
});

export default SeriesInput;
