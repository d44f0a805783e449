import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useGetTournamentQuery, useImportScoresMutation } from '../../../api';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  SwitchRow,
  useAction,
  useCsvExport,
} from '../../../components';
import ImportFileCard from '../../imports/components/ImportFileCard';
import useImportFile from '../../imports/useImportFile';
import useScoreFormatter from '../../results/useScoreFormatter';
import ImportPreview from '../components/ImportPreview';

const ScoreImportScreen = ({ navigation, route }) => {
  const { tournamentId } = route.params;
  const { t } = useTranslation('scoring');
  const tournamentQuery = useGetTournamentQuery({ tournamentId });
  const formatScore = useScoreFormatter(tournamentQuery.currentData?.discipline);
  const [importScores] = useImportScoresMutation();
  const [exportTemplate] = useCsvExport(api.endpoints.exportStandings, 'results.csv');
  const [createGuests, setCreateGuests] = useState(false);

  const sendFile = (file, options) =>
    importScores({ tournamentId, createGuests, ...options, body: { file } }).unwrap();
  const importFile = useImportFile((file, options) => sendFile(file, { ...options, dryRun: true }));
  const { file, preview, isValid } = importFile;

  const [submitImport, isImporting] = useAction(
    async () => {
      await sendFile(file);
      navigation.goBack();
    },
    { successMessage: t('import.done') },
  );

  const changeCreateGuests = value => {
    setCreateGuests(value);
    importFile.checkFile({ createGuests: value });
  };

  const renderContent = tournament => (
    <>
      {tournament.isOrganizer && preview?.unknownAthleteCount > 0 && (
        <Card isFlush isHighlighted={!createGuests}>
          <SwitchRow
            title={t('import.createGuests', { count: preview.unknownAthleteCount })}
            subtitle={t('import.createGuestsHint')}
            value={createGuests}
            onChange={changeCreateGuests}
          />
        </Card>
      )}
      <ImportFileCard importFile={importFile} />
      {isValid && <ImportPreview preview={preview} formatScore={formatScore} />}
      {!preview && !importFile.isChecking && (
        <>
          <SectionHeader title={t('import.formats')} />
          <ListGroup>
            <ListRow
              icon="table"
              title={t('import.spreadsheet')}
              subtitle={t('import.spreadsheetHint')}
            />
            <ListRow
              icon="bullseye"
              title={t('import.siusData')}
              subtitle={t('import.siusDataHint')}
            />
            <ListRow
              icon="download"
              title={t('import.template')}
              subtitle={t('import.templateHint')}
              onPress={() => exportTemplate({ tournamentId })}
            />
          </ListGroup>
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t('import.title')}
      subtitle={tournamentQuery.currentData?.name}
      footer={
        <Button
          label={t('import.submit')}
          disabled={!isValid}
          isBusy={isImporting}
          onPress={submitImport}
        />
      }
    >
      <QueryView query={tournamentQuery}>{renderContent}</QueryView>
    </Screen>
  );
};

export default ScoreImportScreen;
