import { useListInviteesInfiniteQuery } from '../../../api';
import { Avatar, ListRow, QueryList, Sheet } from '../../../components';
import { getPersonName } from '../../../utils/people';
import AnswerBadge from './AnswerBadge';

/** @param {{message: import('../../../api/generated/types').Message}} props */
const InviteeSheet = ({ message, onClose }) => {
  const inviteesQuery = useListInviteesInfiniteQuery({ messageId: message.id });
  return (
    <Sheet title={message.invitation.tournament.name} onClose={onClose} isFullHeight>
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
