import { useTranslation } from 'react-i18next';
import { useGetWaiverDocumentQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import PaperWaiverForm from '../components/PaperWaiverForm';

const PaperWaiverScreen = ({ route }) => {
  const { t } = useTranslation('waivers');
  const { templateId, userId } = route.params;
  const documentQuery = useGetWaiverDocumentQuery({ templateId, userId });
  return (
    <QueryScreen query={documentQuery} title={t('paper.title')}>
      {waiverDocument => <PaperWaiverForm waiverDocument={waiverDocument} />}
    </QueryScreen>
  );
};

export default PaperWaiverScreen;
