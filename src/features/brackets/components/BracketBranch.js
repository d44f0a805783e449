import { StyleSheet, View } from 'react-native';
import { spacing, useStyles } from '../../../theme';

const LINE_WIDTH = 1.5;
const CONNECTOR_WIDTH = 11;
// On a narrow phone the next round runs off the edge instead of truncating every name.
const MIN_CARD_WIDTH = 156;

/** Two matches, joined by lines to the match between their winners. */
const BracketBranch = ({ upperMatch, lowerMatch, nextMatch }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.branch}>
      <View style={styles.column}>
        <View style={styles.row}>
          <View style={styles.card}>{upperMatch}</View>
          <View style={styles.connector}>
            <View style={styles.half} />
            <View style={[styles.half, styles.upperLine]} />
          </View>
        </View>
        <View style={styles.middleLine} />
        <View style={styles.row}>
          <View style={styles.card}>{lowerMatch}</View>
          <View style={styles.connector}>
            <View style={[styles.half, styles.lowerLine]} />
            <View style={styles.half} />
          </View>
        </View>
      </View>
      <View style={[styles.column, styles.nextColumn]}>
        <View style={styles.nextLine} />
        <View style={styles.card}>{nextMatch}</View>
      </View>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    branch: { flexDirection: 'row', paddingBottom: spacing.lg },
    column: { flex: 1, minWidth: MIN_CARD_WIDTH + CONNECTOR_WIDTH },
    nextColumn: { flexDirection: 'row', alignItems: 'center' },
    row: { flexDirection: 'row' },
    card: { flex: 1 },
    connector: { width: CONNECTOR_WIDTH },
    half: { flex: 1, borderColor: colors.track },
    upperLine: { borderTopWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
    lowerLine: { borderBottomWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
    middleLine: { height: spacing.lg, borderRightWidth: LINE_WIDTH, borderColor: colors.track },
    nextLine: { width: CONNECTOR_WIDTH, borderTopWidth: LINE_WIDTH, borderColor: colors.track },
  });

export default BracketBranch;
