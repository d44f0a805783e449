import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components';
import { buildMessage, yup } from '../../../utils/validation';

export const buildDivisionSchema = ({ divisions }) =>
  divisions.length > 0
    ? yup.string().required(buildMessage('tournaments:registration.noDivisionSelected'))
    : yup.string().nullable();

/** Chooses the form's `division`. It renders nothing for a tournament without divisions. */
const DivisionField = ({ control, tournament }) => {
  const { t } = useTranslation('tournaments');
  const options = tournament.divisions.map(division => ({ value: division, label: division }));

  return options.length > 0 ? (
    <ChipField control={control} name="division" label={t('fields.division')} options={options} />
  ) : null;
};

export default DivisionField;
