import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import ThreadIcon from './ThreadIcon';

/** @param {{audiences: import('../../../api/generated/types').MessageAudience[]}} props */
const AudienceList = ({ audiences, onSelect }) => {
  const { t } = useTranslation('messaging');
  return (
    <ListGroup>
      {audiences.map(({ kind, subjectId, name }) => (
        <ListRow
          key={subjectId}
          leading={<ThreadIcon kind={kind} />}
          title={name}
          subtitle={t(`audiences.${kind}`)}
          onPress={() => onSelect(kind, subjectId)}
        />
      ))}
    </ListGroup>
  );
};

export default AudienceList;
