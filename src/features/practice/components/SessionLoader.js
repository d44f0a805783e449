import { QueryScreen, Screen, Skeleton } from '../../../components';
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

  const skeleton = <Skeleton cardHeights={[200, 70, 130, 180]} rowCount={0} />;

  const renderScreen = data => {
    if (!discipline) {
      return <Screen title={title}>{skeleton}</Screen>;
    }
    const detail = { ...data, discipline, query };
    const isAllowed = !isOwnerOnly || data.session.userId === user.id;
    return isAllowed ? children(detail) : <SessionSummary {...detail} />;
  };

  return (
    <QueryScreen query={query} title={title} skeleton={skeleton}>
      {renderScreen}
    </QueryScreen>
  );
};

export default SessionLoader;
