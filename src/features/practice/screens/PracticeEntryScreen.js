import { useTranslation } from 'react-i18next';
import SessionEditor from '../components/SessionEditor';
import SessionLoader from '../components/SessionLoader';

const PracticeEntryScreen = ({ route }) => {
  const { t } = useTranslation('practice');
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t('title')} isOwnerOnly>
      {({ session, discipline }) => (
        <SessionEditor key={session.id} storedSession={session} discipline={discipline} />
      )}
    </SessionLoader>
  );
};

export default PracticeEntryScreen;
