import { useTranslation } from 'react-i18next';
import SessionLoader from '../components/SessionLoader';
import SessionSummary from '../components/SessionSummary';

const PracticeSummaryScreen = ({ route }) => {
  const { t } = useTranslation('practice');
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t('summary.title')}>
      {detail => <SessionSummary {...detail} />}
    </SessionLoader>
  );
};

export default PracticeSummaryScreen;
