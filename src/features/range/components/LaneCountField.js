import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { laneCountSchema } from '../laneForm';
import { listLaneNames } from '../laneNames';

/** The number of lanes to create, with a preview of their names. */
const LaneCountField = ({ control }) => {
  const { t } = useTranslation('range');
  const [name, count] = useWatch({ control, name: ['name', 'count'] });
  const names = laneCountSchema.isValidSync(count)
    ? listLaneNames(name.trim(), laneCountSchema.cast(count))
    : [];
  return (
    <TextField
      control={control}
      name="count"
      label={t('lanes.count')}
      hint={
        names.length > 1
          ? t('lanes.countPreview', { first: names[0], last: names.at(-1) })
          : t('lanes.countHint')
      }
      inputMode="numeric"
      selectTextOnFocus
    />
  );
};

export default LaneCountField;
