import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, FileViewer, ListRow, VirtualList } from '../../../components';
import { formatDate, toDate } from '../../../utils/dates';
import { useCurrentClub } from '../../clubs/hooks';
import { formatVersion } from '../waivers';

/** @param {{versions: import('../../../api/generated/types').WaiverVersion[]}} props */
const WaiverVersionList = ({ versions }) => {
  const { t } = useTranslation('waivers');
  const { timezone } = useCurrentClub();
  const [openFile, setOpenFile] = useState(null);
  return (
    <>
      <VirtualList
        items={versions}
        keyExtractor={({ version }) => String(version)}
        renderItem={({ item, index }) => (
          <ListRow
            icon="file-pdf-box"
            title={formatVersion(item.version)}
            subtitle={formatDate(toDate(item.publishedAt, timezone))}
            trailing={index === 0 && <Badge tone="success" label={t('templates.current')} />}
            onPress={() => setOpenFile(item.file)}
          />
        )}
      />
      <FileViewer file={openFile} onClose={() => setOpenFile(null)} />
    </>
  );
};

export default WaiverVersionList;
