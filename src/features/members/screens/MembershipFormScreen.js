import { useTranslation } from 'react-i18next';
import { useGetMemberQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import MembershipForm from '../components/MembershipForm';

const MembershipFormScreen = ({ route }) => {
  const { t } = useTranslation('members');
  const memberQuery = useGetMemberQuery({ membershipId: route.params.membershipId });
  return (
    <QueryScreen query={memberQuery} title={t('membership.title')}>
      {member => <MembershipForm member={member} />}
    </QueryScreen>
  );
};

export default MembershipFormScreen;
