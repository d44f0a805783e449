import { useTranslation } from 'react-i18next';
import { useGetWaiverRecordQuery } from '../../../api';
import {
  Button,
  DetailRow,
  ListGroup,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from '../../../components';
import { addToDate, formatDate, formatTime, getToday } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub, useManagedAthletes } from '../../clubs/hooks';
import FilePreview from '../../documents/components/FilePreview';
import SignatureCard from '../components/SignatureCard';
import WaiverFileCard from '../components/WaiverFileCard';

const RENEWAL_PERIOD_DAYS = 60;

const WaiverRecordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('waivers');
  const { timezone } = useCurrentClub();
  const managedAthletes = useManagedAthletes();
  const recordQuery = useGetWaiverRecordQuery({ signatureId: route.params.signatureId });

  const canRenew = ({ signature, status, validUntil }) =>
    status === 'signed' &&
    validUntil !== null &&
    validUntil <= addToDate(getToday(timezone), RENEWAL_PERIOD_DAYS) &&
    managedAthletes.some(athlete => athlete.id === signature.user.id);

  const renderRecord = record => {
    const { signature, validUntil } = record;
    const { template, signedVersion, user } = signature;
    const isPaper = signature.method === 'paper';
    const signedTime = !isPaper && formatTime(signature.createdAt, timezone);
    return (
      <>
        <SignatureCard record={record} />
        {canRenew(record) && (
          <Button
            label={t('read.signAgain')}
            onPress={() =>
              navigation.replace('SignWaiver', { templateId: template.id, userId: user.id })
            }
          />
        )}
        <ListGroup>
          <DetailRow label={t('roles.athlete')} value={getPersonName(user)} />
          <DetailRow
            label={t('record.signedOn')}
            value={joinDetails(formatDate(signature.signedOn), signedTime)}
          />
          <DetailRow
            label={t('documents:validUntil')}
            value={validUntil ? formatDate(validUntil) : t('noExpiry')}
          />
          {isPaper && (
            <DetailRow label={t('record.recordedBy')} value={getPersonName(signature.signer)} />
          )}
        </ListGroup>
        <SectionHeader title={t('record.document')} />
        <WaiverFileCard
          title={template.title}
          version={signedVersion.version}
          file={signedVersion.file}
        />
        {isPaper && signature.file && <FilePreview file={signature.file} title={template.title} />}
        <Text variant="caption" color="textMuted" selectable>
          {t('record.checksum', { checksum: signature.pdfSha256 })}
        </Text>
      </>
    );
  };

  return (
    <Screen title={t('record.title')} subtitle={recordQuery.currentData?.signature.template.title}>
      <QueryView query={recordQuery} skeleton={<Skeleton cardHeights={[230]} rowCount={3} />}>
        {renderRecord}
      </QueryView>
    </Screen>
  );
};

export default WaiverRecordScreen;
