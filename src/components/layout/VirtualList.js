import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useStyles } from '../../theme';
import Divider from '../display/Divider';
import useBottomInset from './useBottomInset';

// With FlashList's default, a row added at the top would stay above the visible area.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = item => item.id;

/**
 * A FlashList with the screen margin. `layout="grouped"` draws the rows as one card, and
 * `layout="cards"` puts a gap between items that draw their own.
 */
const VirtualList = ({
  items,
  renderItem,
  layout = 'grouped',
  header,
  footer,
  emptyState,
  ...props
}) => {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset() + spacing.lg;

  const renderCard = info => <View style={styles.card}>{renderItem(info)}</View>;

  const renderRow = info => (
    <View
      style={[
        styles.row,
        info.index === 0 && styles.firstRow,
        info.index === items.length - 1 && styles.lastRow,
      ]}
    >
      {info.index > 0 && <Divider isInset />}
      {renderItem(info)}
    </View>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={layout === 'grouped' ? renderRow : renderCard}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        items.length === 0 && styles.empty,
        { paddingBottom },
      ]}
      {...props}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    empty: { flexGrow: 1 },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    footer: { gap: spacing.md, paddingTop: spacing.md },
    card: { paddingBottom: spacing.md },
    row: {
      overflow: 'hidden',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });

export default VirtualList;
