import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Card, Column, Divider, Icon, Row, Text } from '../../../components';
import { ThemeProvider } from '../../../theme';
import WaiverStatusBadge from './WaiverStatusBadge';

/**
 * The signature as ink on paper, in both themes.
 *
 * @param {{record: import('../../../api/generated/types').WaiverRecord}} props
 */
const SignatureCard = ({ record: { signature, status } }) => {
  const { t } = useTranslation('waivers');
  const drawing = signature.method === 'digital' && signature.file;
  return (
    <ThemeProvider mode="light">
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="label" color="textMuted">
            {t(`methods.${signature.method}`)}
          </Text>
          <WaiverStatusBadge status={status} isRequired={signature.template.isRequired} />
        </Row>
        {drawing ? (
          <Image
            alt={t('sign.signature')}
            source={{ uri: drawing.url }}
            resizeMode="contain"
            style={styles.drawing}
          />
        ) : (
          <Column align="center" justify="center" style={styles.drawing}>
            <Icon name="file-sign" size={56} color="textMuted" />
          </Column>
        )}
        <Divider />
        <Text variant="subheading" align="center">
          {signature.signedName || t('record.formerGuardian')}
        </Text>
      </Card>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  drawing: { height: 130 },
});

export default SignatureCard;
