import { Avatar, ListRow, NumberTile } from '../../../../components';
import { getPersonName } from '../../../../utils/people';
import { joinDetails } from '../../../../utils/text';
import { formatStartNumber } from '../../labels';
import EntryStateBadge from './EntryStateBadge';

/** @param {{entry: import('../../../../api/generated/types').Registration}} props */
const EntryRow = ({ entry, onPress }) => (
  <ListRow
    leading={
      entry.startNumber ? (
        <NumberTile number={entry.startNumber} label={formatStartNumber(entry)} />
      ) : (
        <Avatar person={entry.user} />
      )
    }
    title={getPersonName(entry.user)}
    subtitle={joinDetails(entry.homeClub, entry.division)}
    trailing={<EntryStateBadge entry={entry} />}
    onPress={onPress}
  />
);

export default EntryRow;
