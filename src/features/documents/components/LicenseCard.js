import { useTranslation } from 'react-i18next';
import { Column, DarkCard, Icon, Row, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import DocumentStatusBadge from './DocumentStatusBadge';

/** @param {{license: import('../../../api/generated/types').License}} props */
const LicenseCard = ({ license, onPress }) => {
  const { t } = useTranslation('documents');
  return (
    <DarkCard hasRings onPress={onPress}>
      <Row justify="space-between" wrap>
        <Text variant="label" color="accentText">
          {t('license.title')}
        </Text>
        <DocumentStatusBadge document={license} />
      </Row>
      <Column>
        <Text variant="title" isNumeric>
          {license.number}
        </Text>
        <Text variant="bodySmall" color="textMuted">
          {license.issuer}
        </Text>
      </Column>
      <Row justify="space-between">
        <Text variant="bodySmall" weight="semibold">
          {t('validUntilDate', { date: formatDate(license.expiresOn) })}
        </Text>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
    </DarkCard>
  );
};

export default LicenseCard;
