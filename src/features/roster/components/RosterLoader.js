import { useGetRosterQuery } from '../../../api';
import { QueryView, Screen } from '../../../components';

/** Renders the screen `children(roster)` once the group's roster has loaded. */
const RosterLoader = ({ groupId, title, children }) => {
  const query = useGetRosterQuery({ groupId });
  return query.currentData ? (
    children(query.currentData)
  ) : (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
};

export default RosterLoader;
