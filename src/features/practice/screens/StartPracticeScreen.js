import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Screen,
  ScrollContent,
  SelectField,
  StepperField,
  SubmitButton,
  useApiForm,
} from '../../../components';
import { getToday } from '../../../utils/dates';
import { yup } from '../../../utils/validation';
import { useCurrentUser } from '../../auth/hooks';
import { setActingAthlete } from '../../clubs/clubsSlice';
import { useDisciplineOptions } from '../../disciplines/hooks';
import EligibilityNotice from '../../waivers/components/EligibilityNotice';
import { getReasonLabel } from '../../waivers/eligibility';
import PracticeDateField, { practiceDateSchema } from '../components/PracticeDateField';
import PracticePlanCard from '../components/PracticePlanCard';
import { createSession, MAX_SERIES_COUNT } from '../entries';
import { selectPreferences, updatePreferences } from '../practiceSlice';
import { saveSession } from '../sessionSync';
import usePracticeLanes from '../usePracticeLanes';

const schema = yup.object({ discipline: yup.string().required(), date: practiceDateSchema });

const toLaneOption = lane => ({
  value: lane.id,
  label: lane.name,
  description: lane.ineligibilityReasons.map(getReasonLabel).join(', '),
});

const StartPracticeScreen = ({ navigation }) => {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const userId = useCurrentUser().id;
  const preferences = useSelector(selectPreferences);
  const disciplineOptions = useDisciplineOptions();
  const form = useApiForm({
    schema,
    defaultValues: {
      discipline: preferences.discipline,
      date: getToday(),
      seriesCount: preferences.seriesCount,
      laneId: null,
    },
    onSubmit: () => startSession(),
  });
  const { control } = form;
  const { discipline, date, seriesCount, laneId } = useWatch({ control });
  const { lanes, refetchLanes } = usePracticeLanes(discipline, date);
  const lane = lanes.find(({ id }) => id === laneId);
  const reasons = lane?.ineligibilityReasons ?? [];

  // Coming back from signing a waiver must open the gate.
  useEffect(
    () => navigation.addListener('focus', () => refetchLanes()),
    [navigation, refetchLanes],
  );

  const startSession = async () => {
    const session = createSession({
      userId,
      discipline,
      date,
      seriesCount,
      laneId: lane?.id ?? null,
    });
    await dispatch(saveSession(session));
    dispatch(updatePreferences({ discipline, seriesCount }));
    dispatch(setActingAthlete(userId));
    navigation.replace('PracticeEntry', { sessionId: session.id });
  };

  return (
    <Screen
      title={t('start.title')}
      footer={<SubmitButton form={form} label={t('start.submit')} disabled={reasons.length > 0} />}
    >
      <ScrollContent>
        {reasons.length === 0 && (
          <PracticePlanCard disciplineKey={discipline} seriesCount={seriesCount} />
        )}
        <EligibilityNotice reasons={reasons} athleteId={userId} />
        <SelectField
          control={control}
          name="discipline"
          label={t('form.discipline')}
          options={disciplineOptions}
        />
        <PracticeDateField control={control} />
        <StepperField
          control={control}
          name="seriesCount"
          label={t('summary.series')}
          hint={t('start.seriesHint')}
          min={1}
          max={MAX_SERIES_COUNT}
        />
        {lanes.length > 0 && (
          <SelectField
            control={control}
            name="laneId"
            label={t('start.lane')}
            placeholder={t('start.noLane')}
            options={lanes.map(toLaneOption)}
            isClearable
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default StartPracticeScreen;
