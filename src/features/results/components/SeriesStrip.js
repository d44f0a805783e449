import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { radius, useStyles } from '../../../theme';

const CELL_PADDING = 2;

/** The series of one result, six to a line. */
const SeriesStrip = ({ scores, formatScore, isHighlighted }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.strip}>
      {scores.map((score, index) => (
        <View key={index} style={styles.cell}>
          <View style={[styles.score, isHighlighted && styles.highlightedScore]}>
            <Text
              variant="caption"
              weight="bold"
              color={score === null ? 'textMuted' : 'text'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              isNumeric
            >
              {formatScore(score)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { width: '16.66%', padding: CELL_PADDING },
    score: { paddingVertical: 5, borderRadius: radius.badge, backgroundColor: colors.surfaceMuted },
    highlightedScore: { backgroundColor: colors.background },
  });

export default SeriesStrip;
