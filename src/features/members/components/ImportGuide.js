import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { Button, ListGroup, ListRow, SectionHeader, useCsvExport } from '../../../components';

const GUIDE_ICONS = {
  columns: 'table-headers-eye',
  families: 'account-child-outline',
  repeat: 'shield-check-outline',
};

const ImportGuide = () => {
  const { t } = useTranslation('members');
  const [shareTemplate, isSharing] = useCsvExport(
    api.endpoints.getMemberImportTemplate,
    'members.csv',
  );
  return (
    <>
      <SectionHeader title={t('import.guide')} />
      <ListGroup>
        {Object.entries(GUIDE_ICONS).map(([key, icon]) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`import.${key}Title`)}
            subtitle={t(`import.${key}Hint`)}
          />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('import.template')}
        isBusy={isSharing}
        onPress={() => shareTemplate()}
      />
    </>
  );
};

export default ImportGuide;
