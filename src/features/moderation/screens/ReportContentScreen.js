import { useTranslation } from 'react-i18next';
import { useReportContentMutation } from '../../../api';
import {
  Banner,
  ChoiceField,
  FormScreen,
  TextField,
  useApiForm,
  useToast,
} from '../../../components';
import { yup } from '../../../utils/validation';

const MAX_NOTE_LENGTH = 500;
const MESSAGE_REASONS = ['harassment', 'inappropriate', 'spam', 'other'];
const LISTING_REASONS = ['prohibited_item', 'inappropriate', 'spam', 'other'];

const schema = yup.object({
  reason: yup.string().required(),
  note: yup.string().trim().max(MAX_NOTE_LENGTH),
});

const ReportContentScreen = ({ navigation, route }) => {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const { messageId, productId } = route.params ?? {};
  const reasons = productId ? LISTING_REASONS : MESSAGE_REASONS;
  const [reportContent] = useReportContentMutation();
  const form = useApiForm({
    schema,
    defaultValues: { reason: null, note: '' },
    onSubmit: async values => {
      await reportContent({ body: { ...values, messageId, productId } }).unwrap();
      showToast(t('report.success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={productId ? t('report.listingTitle') : t('report.messageTitle')}
      submitLabel={t('report.submit')}
    >
      <Banner message={t('report.notice')} />
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('report.reason')}
        options={reasons.map(value => ({ value, label: t(`reasons.${value}`) }))}
      />
      <TextField control={form.control} name="note" label={t('report.note')} multiline />
    </FormScreen>
  );
};

export default ReportContentScreen;
