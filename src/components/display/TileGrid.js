import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from '../Text';
import Card from './Card';
import CountBadge from './CountBadge';
import IconTile from './IconTile';

const CELL_PADDING = 5;

/** Shortcuts from `tiles: [{icon, label, onPress, count?}]`, in rows of three, or two if that fills them. */
const TileGrid = ({ tiles }) => {
  const columnCount = tiles.length === 4 ? 2 : Math.min(tiles.length, 3);
  const width = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, label, onPress, count }) => (
        <View key={label} style={[styles.cell, { width }]}>
          <Card onPress={onPress} style={styles.tile}>
            <IconTile icon={icon} />
            <Text variant="bodySmall" weight="semibold" align="center" numberOfLines={2}>
              {label}
            </Text>
            <CountBadge count={count} style={styles.count} />
          </Card>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  count: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

export default TileGrid;
