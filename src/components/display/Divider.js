import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import { CARD_PADDING } from './Card';

const Divider = ({ isInset }) => {
  const styles = useStyles(createStyles);
  return <View style={[styles.divider, isInset && styles.inset]} />;
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
    inset: { marginHorizontal: CARD_PADDING },
  });

export default Divider;
