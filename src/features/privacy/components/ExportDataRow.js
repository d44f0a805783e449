import { useTranslation } from 'react-i18next';
import { useExportAccountMutation } from '../../../api';
import { ListRow, useAction } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../utils/dates';

const ExportDataRow = () => {
  const { t } = useTranslation('privacy');
  const { sharing } = useServices();
  const [exportAccount] = useExportAccountMutation();

  const [shareExport, isExporting] = useAction(async () => {
    const accountExport = await exportAccount().unwrap();
    await sharing.shareTextFile({
      fileName: `tenring-${getToday()}.json`,
      type: 'application/json',
      text: JSON.stringify(accountExport, null, 2),
    });
  });

  return (
    <ListRow
      icon="download"
      title={t('export.title')}
      subtitle={isExporting ? t('export.preparing') : t('export.subtitle')}
      disabled={isExporting}
      onPress={shareExport}
    />
  );
};

export default ExportDataRow;
