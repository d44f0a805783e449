import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateResultMutation } from '../../../api';
import {
  ChipField,
  FormScreen,
  SwitchField,
  TextField,
  useApiForm,
  useToast,
} from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { yup } from '../../../utils/validation';
import { formatStartNumber } from '../../tournaments/labels';
import buildPointsSchema from '../buildPointsSchema';
import PenaltyList from './PenaltyList';

const STATUSES = ['dns', 'dnf', 'dsq'];
const SCHEMA = yup.object({
  status: yup.string().nullable(),
  isOutOfCompetition: yup.boolean(),
  shootOffScore: buildPointsSchema(0, 2000),
});

/** @param {{athlete: import('../../../api/generated/types').ScoreSheetAthlete}} props */
const ResultForm = ({ tournament, athlete }) => {
  const { userId, status, isOutOfCompetition, shootOffScore } = athlete;
  const { t } = useTranslation('scoring');
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateResult] = useUpdateResultMutation();

  const form = useApiForm({
    schema: SCHEMA,
    values: {
      status,
      isOutOfCompetition,
      shootOffScore:
        shootOffScore === null ? '' : formatNumber(shootOffScore, { useGrouping: false }),
    },
    resetOptions: { keepDirtyValues: true },
    onSubmit: async body => {
      await updateResult({ tournamentId: tournament.id, userId, body }).unwrap();
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('result.title')}
      subtitle={joinDetails(getPersonName(athlete), formatStartNumber(athlete))}
    >
      <ChipField
        control={form.control}
        name="status"
        label={t('result.status')}
        hint={t('result.statusHint')}
        options={[
          { value: null, label: t('result.regular') },
          ...STATUSES.map(value => ({ value, label: t(`results:statuses.${value}`) })),
        ]}
      />
      <SwitchField
        control={form.control}
        name="isOutOfCompetition"
        label={t('results:outOfCompetition')}
        hint={t('result.outOfCompetitionHint')}
      />
      <TextField
        control={form.control}
        name="shootOffScore"
        label={t('result.shootOff')}
        hint={t('result.shootOffHint')}
        inputMode="decimal"
      />
      <PenaltyList tournament={tournament} athlete={athlete} />
    </FormScreen>
  );
};

export default ResultForm;
