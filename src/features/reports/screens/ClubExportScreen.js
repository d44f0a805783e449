import { useTranslation } from 'react-i18next';
import { api, useGetLatestClubExportQuery, useStartClubExportMutation } from '../../../api';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  TextButton,
  useAction,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { toDate } from '../../../utils/dates';
import { useCurrentClub } from '../../clubs/hooks';
import ExportStatusCard from '../components/ExportStatusCard';

const PROGRESS_POLL_INTERVAL_MS = 1000;
const CONTENT_ICONS = {
  people: 'account-group',
  range: 'view-column',
  tournaments: 'trophy',
  training: 'bullseye',
  money: 'cash-multiple',
};

const ClubExportScreen = () => {
  const { t } = useTranslation('reports');
  const { sharing } = useServices();
  const { id: clubId, name, timezone } = useCurrentClub();
  const clubExport = api.endpoints.getLatestClubExport.useQueryState({ clubId }).currentData
    ?.clubExport;
  const isInProgress = ['queued', 'running'].includes(clubExport?.status);
  const exportQuery = useGetLatestClubExportQuery(
    { clubId },
    { pollingInterval: isInProgress ? PROGRESS_POLL_INTERVAL_MS : 0 },
  );
  const [requestExport] = useStartClubExportMutation();

  const [startExport, isStarting] = useAction(() => requestExport({ clubId }).unwrap());
  const [shareExport, isSharing] = useAction(async () => {
    // The signed URL of an earlier response may have expired.
    const { downloadUrl } = await exportQuery.refetch().unwrap();
    if (downloadUrl) {
      const fileName = `club-export_${toDate(clubExport.createdAt, timezone)}.zip`;
      await sharing.shareRemoteFile({ fileName, type: 'application/zip', url: downloadUrl });
    }
  });

  const footer =
    clubExport?.status === 'ready' ? (
      <>
        <Button
          icon="export-variant"
          label={t('export.share')}
          isBusy={isSharing}
          onPress={() => shareExport()}
        />
        <TextButton
          label={t('export.restart')}
          disabled={isStarting}
          onPress={() => startExport()}
        />
      </>
    ) : (
      <Button
        label={t('export.start')}
        isBusy={isStarting}
        disabled={isInProgress}
        onPress={() => startExport()}
      />
    );

  return (
    <Screen title={t('export.title')} subtitle={name} footer={exportQuery.currentData && footer}>
      <QueryView query={exportQuery}>
        {() => (
          <>
            {clubExport && <ExportStatusCard clubExport={clubExport} isInProgress={isInProgress} />}
            <SectionHeader title={t('export.contentTitle')} />
            <ListGroup>
              {Object.entries(CONTENT_ICONS).map(([key, icon]) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={t(`export.content.${key}`)}
                  subtitle={t(`export.content.${key}Hint`)}
                />
              ))}
            </ListGroup>
            <Banner tone="neutral" icon="lock-outline" message={t('export.privacy')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default ClubExportScreen;
