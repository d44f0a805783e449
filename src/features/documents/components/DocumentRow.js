import { StyleSheet } from 'react-native';
import { ListRow, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

/** A `ListRow` whose status `badge` is under the title, where long titles leave it room. */
const DocumentRow = ({ badge, details, ...props }) => (
  <ListRow {...props}>
    <Row gap="sm" wrap style={styles.status}>
      {badge}
      <Text variant="caption" color="textMuted">
        {details}
      </Text>
    </Row>
  </ListRow>
);

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs, rowGap: spacing.xs },
});

export default DocumentRow;
