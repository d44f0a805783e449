import { StyleSheet } from 'react-native';
import { Column, IconTile, Row, Text } from '../../../../components';
import { spacing } from '../../../../theme';

const FormSection = ({ icon, title, children }) => (
  <Column gap="lg" style={styles.section}>
    <Row>
      <IconTile icon={icon} />
      <Text role="heading" variant="heading">
        {title}
      </Text>
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  section: { marginBottom: spacing.md },
});

export default FormSection;
