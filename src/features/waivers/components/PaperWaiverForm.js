import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useRecordPaperWaiverMutation } from '../../../api';
import {
  Banner,
  DateField,
  FormScreen,
  TextField,
  useApiForm,
  useToast,
} from '../../../components';
import { getToday } from '../../../utils/dates';
import { buildNameSchema, yup } from '../../../utils/validation';
import { useCurrentClub } from '../../clubs/hooks';
import UploadField from '../../uploads/components/UploadField';
import PreviousSignatureButton from './PreviousSignatureButton';
import WaiverFileCard from './WaiverFileCard';

const schema = yup.object({ signedName: buildNameSchema(), signedOn: yup.string().required() });

/** @param {{waiverDocument: import('../../../api/generated/types').WaiverDocument}} props */
const PaperWaiverForm = ({ waiverDocument: { athlete, waiver, file, isMinor } }) => {
  const { t } = useTranslation('waivers');
  const navigation = useNavigation();
  const showToast = useToast();
  const today = getToday(useCurrentClub().timezone);
  const [signatureId] = useState(generateUuid);
  const [recordPaperWaiver] = useRecordPaperWaiverMutation();
  const { id: templateId, title, version } = waiver.template;

  const form = useApiForm({
    schema,
    defaultValues: { signedName: isMinor ? '' : athlete.name, signedOn: today, files: [] },
    onSubmit: async ({ files, ...values }) => {
      const fileId = files[0]?.id;
      await recordPaperWaiver({
        body: { ...values, id: signatureId, templateId, version, userId: athlete.id, fileId },
      }).unwrap();
      showToast(t('paper.success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('paper.title')}
      subtitle={athlete.name}
      actions={waiver.signatureId && <PreviousSignatureButton signatureId={waiver.signatureId} />}
      submitLabel={t('paper.submit')}
    >
      <WaiverFileCard title={title} version={version} file={file} />
      {isMinor && <Banner message={t('paper.minor', { name: athlete.name })} />}
      <TextField
        control={form.control}
        name="signedName"
        label={t('record.signedBy')}
        hint={t('paper.nameHint')}
        autoCapitalize="words"
      />
      <DateField
        control={form.control}
        name="signedOn"
        label={t('record.signedOn')}
        maxDate={today}
      />
      <UploadField form={form} name="files" label={t('paper.scan')} />
    </FormScreen>
  );
};

export default PaperWaiverForm;
