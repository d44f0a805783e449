import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  CARD_PADDING,
  Column,
  ListRow,
  Row,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { getDocumentKey, toCertificationDocument, toLicenseDocument } from '../documents';
import FilePreview from './FilePreview';
import ReviewActions from './ReviewActions';

/** @param {{pendingDocument: import('../../../api/generated/types').PendingDocument}} props */
const PendingDocumentCard = ({
  pendingDocument: { holder, license, certification, submittedAt },
}) => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const document = license ? toLicenseDocument(license) : toCertificationDocument(certification);
  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar person={holder} />}
        title={getPersonName(holder)}
        subtitle={joinDetails(document.title, formatRelativeTime(submittedAt))}
        onPress={() => navigation.navigate('Documents', { userId: holder.id })}
      />
      <Column key={getDocumentKey(document)} gap="md" style={styles.content}>
        {document.file ? (
          <FilePreview file={document.file} title={document.title} />
        ) : (
          <Banner tone="warning" message={t('review.noFile')} />
        )}
        <Row align="flex-start" wrap style={styles.details}>
          {document.details.map(({ label, value }) => (
            <Column key={label} accessible style={styles.detail}>
              <Text variant="label" color="textMuted">
                {label}
              </Text>
              <Text weight="semibold">{value}</Text>
            </Column>
          ))}
        </Row>
        <ReviewActions document={document} />
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { padding: CARD_PADDING, paddingTop: 0 },
  details: { rowGap: spacing.sm },
  detail: { flexGrow: 1, maxWidth: '100%' },
});

export default PendingDocumentCard;
