import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useIssueSignOffMutation, useSubmitCertificationMutation } from '../../../api';
import {
  Banner,
  DateField,
  FormScreen,
  SelectField,
  useApiForm,
  useToast,
} from '../../../components';
import { addToDate, getToday } from '../../../utils/dates';
import { yup } from '../../../utils/validation';
import { useCurrentClub } from '../../clubs/hooks';
import UploadField from '../../uploads/components/UploadField';

const schema = yup.object({
  certificationTypeId: yup.string().required(),
  issuedOn: yup.string().required(),
});

/** `kind` is `certification` or `signOff`; `types` are the club's certification types. */
const CertificationForm = ({ kind, userId, typeId, types, ...headerProps }) => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const showToast = useToast();
  const today = getToday(useCurrentClub().timezone);
  const [certificationId] = useState(generateUuid);
  const [submitCertification] = useSubmitCertificationMutation();
  const [issueSignOff] = useIssueSignOffMutation();
  const isSignOff = kind === 'signOff';

  const form = useApiForm({
    schema,
    defaultValues: {
      certificationTypeId: typeId ?? (types.length === 1 ? types[0].id : null),
      issuedOn: isSignOff ? today : null,
      expiresOn: null,
      files: [],
    },
    onSubmit: async ({ files, ...values }) => {
      const body = { ...values, id: certificationId, userId, fileId: files[0]?.id };
      await (isSignOff ? issueSignOff : submitCertification)({ body }).unwrap();
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} submitLabel={t(`${kind}.submit`)} {...headerProps}>
      <Banner message={t(`${kind}.addNotice`)} />
      <SelectField
        control={form.control}
        name="certificationTypeId"
        label={t('certification.type')}
        options={types.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField control={form.control} name="issuedOn" label={t('issuedOn')} maxDate={today} />
      <DateField
        control={form.control}
        name="expiresOn"
        label={t('validUntil')}
        placeholder={t('waivers:noExpiry')}
        initialDate={addToDate(today, 1, 'years')}
        isClearable
      />
      {!isSignOff && (
        <UploadField form={form} name="files" label={t('file.label')} hint={t('file.hint')} />
      )}
    </FormScreen>
  );
};

export default CertificationForm;
