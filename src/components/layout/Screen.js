import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import BottomBar from './BottomBar';
import ScreenHeader from './ScreenHeader';

/** Takes the props of `ScreenHeader`, or a custom `header`. `footer` goes in a `BottomBar`. */
const Screen = ({ header, footer, children, ...headerProps }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      {header ?? <ScreenHeader {...headerProps} />}
      <View style={styles.body}>{children}</View>
      {footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    body: { flex: 1 },
  });

export default Screen;
