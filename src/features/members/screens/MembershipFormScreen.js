import { useTranslation } from 'react-i18next';
import MemberLoader from '../components/MemberLoader';
import MembershipForm from '../components/MembershipForm';

const MembershipFormScreen = ({ route }) => {
  const { t } = useTranslation('members');
  return (
    <MemberLoader membershipId={route.params.membershipId} title={t('membership.title')}>
      {member => <MembershipForm member={member} />}
    </MemberLoader>
  );
};

export default MembershipFormScreen;
