import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useCreatePenaltyMutation } from '../../../api';
import {
  ChipField,
  Sheet,
  SubmitButton,
  TextField,
  useApiForm,
  useToast,
} from '../../../components';
import { yup } from '../../../utils/validation';
import buildPointsSchema from '../buildPointsSchema';
import { listSeriesNumbers } from '../scoreSheet';

const DEFAULT_POINTS = '2';
const SCHEMA = yup.object({
  series: yup.number().required(),
  points: buildPointsSchema(0.1, 100).required(),
  reason: yup.string().trim().required().max(200),
});

const PenaltySheet = ({ tournament, athlete, onClose }) => {
  const { t } = useTranslation('scoring');
  const showToast = useToast();
  const [createPenalty] = useCreatePenaltyMutation();
  const [id] = useState(() => generateUuid());

  const form = useApiForm({
    schema: SCHEMA,
    defaultValues: {
      series: athlete.scores.at(-1)?.series ?? 1,
      points: DEFAULT_POINTS,
      reason: '',
    },
    onSubmit: async values => {
      const body = { ...values, id, tournamentId: tournament.id, userId: athlete.userId };
      await createPenalty({ body }).unwrap();
      onClose();
      showToast(t('saved'));
    },
  });

  return (
    <Sheet title={t('penalty.add')} onClose={onClose} footer={<SubmitButton form={form} />}>
      <ChipField
        control={form.control}
        name="series"
        label={t('penalty.series')}
        options={listSeriesNumbers(tournament.seriesCount).map(number => ({
          value: number,
          label: t('shortSeries', { number }),
        }))}
      />
      <TextField
        control={form.control}
        name="points"
        label={t('penalty.points')}
        inputMode="decimal"
        selectTextOnFocus
      />
      <TextField control={form.control} name="reason" label={t('penalty.reason')} />
    </Sheet>
  );
};

export default PenaltySheet;
