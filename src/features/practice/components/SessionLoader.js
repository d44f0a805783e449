import { QueryView, Screen, Skeleton } from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import { useDiscipline } from '../../disciplines/hooks';
import { usePracticeSessionQuery } from '../hooks';
import SessionSummary from './SessionSummary';

/**
 * Renders the screen `children({session, discipline, laneName, feedback, query})` once it has
 * loaded. With `isOwnerOnly`, a link to another athlete's session shows its summary instead.
 */
const SessionLoader = ({ sessionId, title, isOwnerOnly, children }) => {
  const user = useCurrentUser();
  const query = usePracticeSessionQuery(sessionId);
  const discipline = useDiscipline(query.currentData?.session.discipline);

  if (discipline) {
    const detail = { ...query.currentData, discipline, query };
    const isAllowed = !isOwnerOnly || detail.session.userId === user.id;
    return isAllowed ? children(detail) : <SessionSummary {...detail} />;
  }

  const skeleton = <Skeleton cardHeights={[200, 70, 130, 180]} rowCount={0} />;
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton} isScrollable={false}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
};

export default SessionLoader;
