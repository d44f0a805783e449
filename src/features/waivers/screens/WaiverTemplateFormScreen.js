import { useTranslation } from 'react-i18next';
import { useGetWaiverTemplateQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import WaiverTemplateForm from '../components/WaiverTemplateForm';

const WaiverTemplateFormScreen = ({ route }) => {
  const { t } = useTranslation('waivers');
  const templateId = route.params?.templateId;
  const templateQuery = useGetWaiverTemplateQuery({ templateId }, { skip: !templateId });

  if (!templateId) {
    return <WaiverTemplateForm />;
  }
  return (
    <QueryScreen query={templateQuery} title={t('templateForm.editTitle')}>
      {({ template, versions }) => (
        <WaiverTemplateForm template={template} file={versions[0].file} />
      )}
    </QueryScreen>
  );
};

export default WaiverTemplateFormScreen;
