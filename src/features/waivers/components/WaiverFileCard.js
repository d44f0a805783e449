import { useState } from 'react';
import { Card, FileViewer, ListRow } from '../../../components';
import { formatVersion } from '../waivers';

/** Opens one version of a waiver's PDF. */
const WaiverFileCard = ({ title, version, file }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card isFlush>
      <ListRow
        icon="file-pdf-box"
        title={title}
        subtitle={formatVersion(version)}
        onPress={() => setIsOpen(true)}
      />
      <FileViewer file={isOpen ? file : null} title={title} onClose={() => setIsOpen(false)} />
    </Card>
  );
};

export default WaiverFileCard;
