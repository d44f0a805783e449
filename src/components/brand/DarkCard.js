import { StyleSheet } from 'react-native';
import { ThemeProvider } from '../../theme';
import Card from '../display/Card';
import Rings from './Rings';

/** A `Card` that is dark in both themes. */
const DarkCard = ({ hasRings, children, ...props }) => (
  <ThemeProvider mode="dark">
    <Card {...props}>
      {hasRings && <Rings size={230} style={styles.rings} />}
      {children}
    </Card>
  </ThemeProvider>
);

const styles = StyleSheet.create({
  rings: { top: -80, right: -70 },
});

export default DarkCard;
