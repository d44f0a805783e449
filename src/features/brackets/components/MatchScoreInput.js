import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { applyScoreKey, formatScoreText } from '../../disciplines/scores';

const formatSavedScore = score => (score === null ? '–' : formatNumber(score));

/** The two scores of a match. `ref` has `pressKey(key)` and `readScores()`, null while one is missing. */
const MatchScoreInput = ({ ref, sides }) => {
  const { t } = useTranslation('brackets');
  const [texts, setTexts] = useState(['', '']);
  const [activeIndex, setActiveIndex] = useState(0);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const scores = sides.map((side, index) => (texts[index] ? Number(texts[index]) : side.score));
  const missingIndex = scores.indexOf(null);

  useImperativeHandle(ref, () => ({
    pressKey: key =>
      setTexts(currentTexts =>
        currentTexts.map((text, index) =>
          index === activeIndex ? applyScoreKey(text, key) : text,
        ),
      ),
    readScores: () => {
      if (missingIndex === -1) {
        return scores;
      }
      setWasSubmitted(true);
      setActiveIndex(missingIndex);
      return null;
    },
  }));

  return (
    <>
      <Row role="radiogroup" gap="sm" align="stretch">
        {sides.map((side, index) => (
          <Card
            key={side.userId}
            role="radio"
            aria-checked={index === activeIndex}
            isHighlighted={index === activeIndex}
            onPress={() => setActiveIndex(index)}
            style={styles.card}
          >
            <Text
              variant="label"
              color={index === activeIndex ? 'accentText' : 'textMuted'}
              numberOfLines={1}
            >
              {joinDetails(t('seed', { number: side.seed }), side.laneName)}
            </Text>
            <Text variant="subheading" numberOfLines={2} style={styles.name}>
              {getPersonName(side)}
            </Text>
            <Text
              variant="display"
              color={texts[index] ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              isNumeric
            >
              {formatScoreText(texts[index]) || formatSavedScore(side.score)}
            </Text>
          </Card>
        ))}
      </Row>
      {wasSubmitted && missingIndex !== -1 && (
        <Banner
          tone="danger"
          message={t('result.scoreMissing', { name: getPersonName(sides[missingIndex]) })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs },
  name: { flexGrow: 1 },
});

export default MatchScoreInput;
