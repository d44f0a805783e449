import { StyleSheet } from 'react-native';
import { Card, Rings } from '../../../components';
import { spacing, ThemeProvider } from '../../../theme';

/** A card with the ring motif that is dark in both themes. */
const HeroCard = ({ children, ...props }) => (
  <ThemeProvider mode="dark">
    <Card style={styles.card} {...props}>
      <Rings size={230} style={styles.rings} />
      {children}
    </Card>
  </ThemeProvider>
);

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  rings: { top: -70, right: -60 },
});

export default HeroCard;
