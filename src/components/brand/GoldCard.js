import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Text from '../Text';
import GoldSurface from './GoldSurface';

/** A screen's gold summary. Every part is optional; `children` go under the texts. */
const GoldCard = ({ label, title, subtitle, trailing, ringSize = 200, children }) => (
  <GoldSurface ringSize={ringSize} style={styles.card}>
    {Boolean(title) && (
      <Row>
        <Column flex={1} style={styles.texts}>
          {Boolean(label) && (
            <Text variant="label" color="onAccent">
              {label}
            </Text>
          )}
          <Text role="heading" variant="title" color="onAccent">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="bodySmall" weight="medium" color="onAccent">
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
    )}
    {children}
  </GoldSurface>
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
    borderRadius: radius.card,
  },
  texts: { gap: 2 },
});

export default GoldCard;
