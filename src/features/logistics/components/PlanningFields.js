import { useTranslation } from 'react-i18next';
import { ChipField, DateField, TextField } from '../../../components';
import { PARTICIPANT_ROLES } from '../../clubs/hooks';
import MemberField from '../../members/components/MemberField';
import { CATEGORIES } from '../checklist';

/** The fields of an item that only organizers may change. */
const PlanningFields = ({ control }) => {
  const { t } = useTranslation('logistics');
  return (
    <>
      <TextField control={control} name="title" label={t('fields.title')} />
      <ChipField
        control={control}
        name="category"
        label={t('fields.category')}
        options={CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) }))}
      />
      <MemberField
        isClearable
        control={control}
        name="owner"
        label={t('fields.owner')}
        roles={PARTICIPANT_ROLES}
      />
      <DateField isClearable control={control} name="dueOn" label={t('fields.dueOn')} />
    </>
  );
};

export default PlanningFields;
