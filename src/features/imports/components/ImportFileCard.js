import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage, isTransientError } from '../../../api/errors';
import { Banner, Card, IconButton, ListRow } from '../../../components';
import { useTheme } from '../../../theme';
import RowErrorList from './RowErrorList';

/** The file of `importFile`, the result of `useImportFile`, with its file and row errors. */
const ImportFileCard = ({ importFile, hasIgnoredColumnNotice = true }) => {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const { file, preview, error, isChecking, isValid, pickFile, checkFile } = importFile;
  const resultTone = isValid ? 'success' : 'danger';

  return (
    <>
      <Card isFlush isHighlighted={!file}>
        {!file && (
          <ListRow
            icon="table-arrow-up"
            title={t('chooseFile')}
            subtitle={t('limits')}
            onPress={pickFile}
          />
        )}
        {isChecking && (
          <ListRow
            aria-busy
            icon="file-table-outline"
            title={file.name}
            subtitle={t('checking')}
            trailing={<ActivityIndicator color={colors.accentText} />}
          />
        )}
        {file && !isChecking && (
          <ListRow
            icon={isValid ? 'file-check-outline' : 'file-alert-outline'}
            tone={resultTone}
            title={file.name}
            subtitle={preview && t('rowCount', { count: preview.rowCount })}
            trailing={
              <IconButton icon="swap-horizontal" label={t('chooseAnother')} onPress={pickFile} />
            }
          />
        )}
      </Card>
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={t('actions.retry')}
          onAction={isTransientError(error) ? () => checkFile() : undefined}
        />
      )}
      {hasIgnoredColumnNotice && preview?.ignoredColumns.length > 0 && (
        <Banner message={t('ignoredColumns', { columns: preview.ignoredColumns.join(', ') })} />
      )}
      {preview?.errorCount > 0 && (
        <RowErrorList errors={preview.errors} errorCount={preview.errorCount} />
      )}
    </>
  );
};

export default ImportFileCard;
