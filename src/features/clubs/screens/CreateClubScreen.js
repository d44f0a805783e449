import { useTranslation } from 'react-i18next';
import { useCreateClubMutation } from '../../../api';
import { FormScreen, SelectField, useApiForm } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { yup } from '../../../utils/validation';
import ClubFields, { clubSchema } from '../components/ClubFields';
import { listCurrencyOptions } from '../regionOptions';
import useEnterClub from '../useEnterClub';

const schema = clubSchema.shape({ currency: yup.string().required() });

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
      <ClubFields control={form.control} initialTimezone={timezone} />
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
