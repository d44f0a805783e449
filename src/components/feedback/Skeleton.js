import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, spacing, useStyles } from '../../theme';
import { CARD_PADDING } from '../display/Card';
import ListGroup from '../display/ListGroup';
import Column from '../layout/Column';
import Row from '../layout/Row';

const PULSE_DURATION_MS = 800;

/** A loading placeholder: one block per entry of `cardHeights`, then a list of `rowCount` rows. */
const Skeleton = ({ cardHeights = [], rowCount = 6 }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      aria-busy
      style={[styles.container, { opacity }]}
    >
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]} />
      ))}
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={styles.tile} />
            <Column flex={1} gap="sm">
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </Animated.View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: {
      flex: 1,
      gap: spacing.md,
      overflow: 'hidden',
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
    },
    card: { borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
    row: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
    tile: { width: 40, height: 40, borderRadius: radius.tile, backgroundColor: colors.border },
    line: { width: '65%', height: 12, borderRadius: radius.badge, backgroundColor: colors.border },
    shortLine: { width: '40%', height: 10 },
  });

export default Skeleton;
