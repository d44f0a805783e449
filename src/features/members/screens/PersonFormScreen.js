import { useTranslation } from 'react-i18next';
import MemberLoader from '../components/MemberLoader';
import PersonForm from '../components/PersonForm';

const PersonFormScreen = ({ route }) => {
  const { t } = useTranslation('members');
  const membershipId = route.params?.membershipId;
  if (!membershipId) {
    return <PersonForm />;
  }
  return (
    <MemberLoader membershipId={membershipId} title={t('detail.personal')}>
      {member => <PersonForm member={member} />}
    </MemberLoader>
  );
};

export default PersonFormScreen;
