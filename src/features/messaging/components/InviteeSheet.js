import { useListInviteesInfiniteQuery } from '../../../api';
import { Avatar, ListRow, QueryList, Sheet } from '../../../components';
import { getPersonName } from '../../../utils/people';
import AnswerBadge from './AnswerBadge';

const InviteeSheet = ({ messageId, title, onClose }) => {
  const inviteesQuery = useListInviteesInfiniteQuery({ messageId });
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <QueryList
        query={inviteesQuery}
        keyExtractor={({ athlete }) => athlete.id}
        renderItem={({ item: { athlete, answer } }) => (
          <ListRow
            leading={<Avatar person={athlete} />}
            title={getPersonName(athlete)}
            trailing={<AnswerBadge answer={answer} />}
          />
        )}
      />
    </Sheet>
  );
};

export default InviteeSheet;
