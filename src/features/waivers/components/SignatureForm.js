import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useCreateUploadMutation, useSignWaiverMutation } from '../../../api';
import {
  CheckboxField,
  Column,
  Screen,
  ScrollContent,
  SubmitButton,
  TextField,
  useApiForm,
  useDiscardGuard,
  useToast,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { buildMessage, buildNameSchema, yup } from '../../../utils/validation';
import { useCurrentUser } from '../../auth/hooks';
import SignatureField from './SignatureField';
import WaiverFileCard from './WaiverFileCard';

const schema = yup.object({
  signedName: buildNameSchema(),
  drawing: yup.mixed().required(buildMessage('waivers:sign.signatureRequired')),
  hasAgreed: yup.boolean().isTrue(buildMessage('waivers:sign.agreementRequired')),
});

/** @param {{waiverDocument: import('../../../api/generated/types').WaiverDocument}} props */
const SignatureForm = ({ waiverDocument: { athlete, waiver, file } }) => {
  const { t } = useTranslation('waivers');
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useServices();
  const isForChild = useCurrentUser().id !== athlete.id;
  const [signatureId] = useState(generateUuid);
  const [isDrawing, setIsDrawing] = useState(false);
  const [createUpload] = useCreateUploadMutation();
  const [signWaiver] = useSignWaiverMutation();
  const { id: templateId, title, version } = waiver.template;

  const form = useApiForm({
    schema,
    defaultValues: { signedName: '', drawing: null, hasAgreed: false },
    onSubmit: async ({ drawing, ...values }) => {
      const { id: fileId } = await createUpload({ body: { file: drawing } }).unwrap();
      await signWaiver({
        body: { ...values, id: signatureId, templateId, version, userId: athlete.id, fileId },
      }).unwrap();
      haptics.playSuccess();
      showToast(t('sign.success'));
      navigation.goBack();
    },
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitting);

  return (
    <Screen
      title={isForChild ? t('sign.titleForChild', { name: athlete.name }) : t('sign.title')}
      footer={<SubmitButton form={form} label={t('sign.submit')} />}
    >
      <ScrollContent testID="signature-form" scrollEnabled={!isDrawing}>
        <Column gap="lg">
          <WaiverFileCard title={title} version={version} file={file} />
          <TextField
            control={form.control}
            name="signedName"
            label={t('sign.name')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <SignatureField control={form.control} name="drawing" onDrawingChange={setIsDrawing} />
          <CheckboxField
            control={form.control}
            name="hasAgreed"
            label={
              isForChild ? t('sign.guardianAgreement', { name: athlete.name }) : t('sign.agreement')
            }
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
};

export default SignatureForm;
