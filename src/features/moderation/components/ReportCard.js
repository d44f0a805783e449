import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Card, Column, Row, Text, TextButton } from '../../../components';
import { radius, spacing, useStyles } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import ReportActions from './ReportActions';

/** @param {{report: import('../../../api/generated/types').ContentReport}} props */
const ReportCard = ({ report }) => {
  const { t } = useTranslation('moderation');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { productId, author, reporter, reason, note, content, resolution, resolver } = report;

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Badge
          tone={resolution ? 'neutral' : 'warning'}
          icon="flag"
          label={t(`reasons.${reason}`)}
        />
        <Text variant="caption" color="textMuted">
          {formatRelativeTime(report.createdAt)}
        </Text>
      </Row>
      <Column gap="sm" style={styles.content}>
        <Row gap="sm">
          <Avatar person={author} size={34} />
          <Column flex={1}>
            <Text variant="bodySmall" weight="semibold">
              {getPersonName(author)}
            </Text>
            <Text variant="caption" color="textMuted">
              {productId ? t('queue.listing') : t('messaging:message')}
            </Text>
          </Column>
          {productId && (
            <TextButton
              label={t('queue.openListing')}
              onPress={() => navigation.navigate('ProductDetail', { productId })}
            />
          )}
        </Row>
        <Text selectable>{content || t('queue.noText')}</Text>
      </Column>
      <Column>
        <Text variant="caption" color="textMuted">
          {t('queue.reportedBy', { name: getPersonName(reporter) })}
        </Text>
        {note !== '' && <Text variant="bodySmall">{note}</Text>}
      </Column>
      {resolution ? (
        <Text variant="bodySmall" weight="semibold">
          {t(`resolutions.${resolution}`, { name: getPersonName(resolver) })}
        </Text>
      ) : (
        <ReportActions key={report.id} report={report} />
      )}
    </Card>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    content: {
      padding: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceMuted,
    },
  });

export default ReportCard;
