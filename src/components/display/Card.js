import { StyleSheet, View } from 'react-native';
import { radius, spacing, useStyles } from '../../theme';
import Touchable from '../controls/Touchable';

export const CARD_PADDING = 14;

/** `isFlush` removes the padding and the gap, for rows and images that reach the edges. */
const Card = ({ isFlush, isHighlighted, style, ...props }) => {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, !isFlush && styles.padded, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    padded: { gap: spacing.md, padding: CARD_PADDING },
    highlighted: { borderColor: colors.accent },
  });

export default Card;
