import { useTranslation } from 'react-i18next';
import { useGetMemberQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import PersonForm from '../components/PersonForm';

const PersonFormScreen = ({ route }) => {
  const { t } = useTranslation('members');
  const membershipId = route.params?.membershipId;
  const memberQuery = useGetMemberQuery({ membershipId }, { skip: !membershipId });

  if (!membershipId) {
    return <PersonForm />;
  }
  return (
    <QueryScreen query={memberQuery} title={t('detail.personal')}>
      {member => <PersonForm member={member} />}
    </QueryScreen>
  );
};

export default PersonFormScreen;
