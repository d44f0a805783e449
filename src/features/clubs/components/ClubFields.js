import { useTranslation } from 'react-i18next';
import { SelectField, TextField } from '../../../components';
import { buildNameSchema, yup } from '../../../utils/validation';
import { listTimezoneOptions } from '../regionOptions';

export const clubSchema = yup.object({
  name: buildNameSchema(),
  timezone: yup.string().required(),
});

/** The fields of `clubSchema`. `initialTimezone` is listed first. */
const ClubFields = ({ control, initialTimezone }) => {
  const { t } = useTranslation('clubs');
  return (
    <>
      <TextField control={control} name="name" label={t('create.name')} autoCapitalize="words" />
      <SelectField
        control={control}
        name="timezone"
        label={t('create.timezone')}
        hint={t('create.timezoneHint')}
        options={listTimezoneOptions(initialTimezone)}
      />
    </>
  );
};

export default ClubFields;
