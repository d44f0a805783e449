import { Avatar, ListRow, TextButton } from '../../../components';
import { getPersonName } from '../../../utils/people';
import useUnblockAction from '../useUnblockAction';

/** @param {{person: import('../../../api/generated/types').Person}} props */
const BlockedPersonRow = ({ person }) => {
  const { title, onPress } = useUnblockAction(person);
  const name = getPersonName(person);
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={name}
      trailing={<TextButton label={title} aria-label={`${title}: ${name}`} onPress={onPress} />}
    />
  );
};

export default BlockedPersonRow;
