import { useTranslation } from 'react-i18next';
import EditPracticeForm from '../components/EditPracticeForm';
import SessionLoader from '../components/SessionLoader';

const EditPracticeScreen = ({ route }) => {
  const { t } = useTranslation('practice');
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t('edit.title')} isOwnerOnly>
      {({ session, discipline }) => <EditPracticeForm session={session} discipline={discipline} />}
    </SessionLoader>
  );
};

export default EditPracticeScreen;
