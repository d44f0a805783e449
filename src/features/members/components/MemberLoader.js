import { useGetMemberQuery } from '../../../api';
import { QueryView, Screen } from '../../../components';

/** Renders the form screen `children(member)` once its initial values have loaded. */
const MemberLoader = ({ membershipId, title, children }) => {
  const memberQuery = useGetMemberQuery({ membershipId });
  if (memberQuery.currentData) {
    return children(memberQuery.currentData);
  }
  return (
    <Screen title={title}>
      <QueryView query={memberQuery}>{() => null}</QueryView>
    </Screen>
  );
};

export default MemberLoader;
