import { useTranslation } from 'react-i18next';
import { useCreateClubMutation } from '../../../api';
import { FormScreen, SelectField, TextField, useApiForm } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { buildNameSchema, yup } from '../../../utils/validation';
import { listCurrencyOptions, listTimezoneOptions } from '../regionOptions';
import useEnterClub from '../useEnterClub';

const schema = yup.object({
  name: buildNameSchema(),
  timezone: yup.string().required(),
  currency: yup.string().required(),
});

const CreateClubScreen = () => {
  const { t } = useTranslation('clubs');
  const { deviceLocale } = useServices();
  const timezone = deviceLocale.getTimeZone();
  const currency = deviceLocale.getCurrency();
  const openClub = useEnterClub();
  const [createClub] = useCreateClubMutation();
  const form = useApiForm({
    schema,
    defaultValues: { name: '', timezone, currency },
    onSubmit: async body => {
      const club = await createClub({ body }).unwrap();
      await openClub(club.id);
    },
  });

  return (
    <FormScreen form={form} title={t('create.title')} submitLabel={t('create.submit')}>
      <TextField
        control={form.control}
        name="name"
        label={t('create.name')}
        autoCapitalize="words"
      />
      <SelectField
        control={form.control}
        name="timezone"
        label={t('create.timezone')}
        hint={t('create.timezoneHint')}
        options={listTimezoneOptions(timezone)}
      />
      <SelectField
        control={form.control}
        name="currency"
        label={t('create.currency')}
        hint={t('create.currencyHint')}
        options={listCurrencyOptions(currency)}
      />
    </FormScreen>
  );
};

export default CreateClubScreen;
