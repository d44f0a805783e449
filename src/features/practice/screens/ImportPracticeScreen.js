import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { usePreviewPracticeImportMutation } from '../../../api';
import {
  Banner,
  EmptyState,
  Screen,
  ScrollContent,
  SelectField,
  StepperField,
  SubmitButton,
  useApiForm,
  useToast,
} from '../../../components';
import { getToday } from '../../../utils/dates';
import { yup } from '../../../utils/validation';
import { useCurrentUser } from '../../auth/hooks';
import { useDisciplineOptions, useDisciplines } from '../../disciplines/hooks';
import ImportFileCard from '../../imports/components/ImportFileCard';
import useImportFile from '../../imports/useImportFile';
import PracticeDateField, { practiceDateSchema } from '../components/PracticeDateField';
import SummaryHero from '../components/SummaryHero';
import { createSession, splitIntoSeries } from '../entries';
import { saveSession } from '../sessionSync';
import { convertImportedShot, inferDiscipline } from '../shotScoring';

const schema = yup.object({ date: practiceDateSchema });

const buildImportedSession = (preview, { userId, discipline, date, sighterCount }) => {
  const shots = preview.shots.slice(sighterCount);
  const series = splitIntoSeries(shots.map(shot => convertImportedShot(discipline, shot)));
  return createSession({
    id: preview.sessionId,
    userId,
    discipline: discipline.key,
    date,
    status: 'finished',
    seriesCount: series.length,
    series,
  });
};

const ImportPracticeScreen = ({ navigation }) => {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const showToast = useToast();
  const userId = useCurrentUser().id;
  const disciplines = useDisciplines().filter(({ targetFace }) => targetFace);
  const disciplineOptions = useDisciplineOptions(disciplines.map(({ key }) => key));
  const [previewImport] = usePreviewPracticeImportMutation();
  const form = useApiForm({
    schema,
    defaultValues: { disciplineKey: null, date: getToday(), sighterCount: 0 },
    onSubmit: async () => {
      await dispatch(saveSession(session));
      showToast(t('import.success'));
      openSummary();
    },
  });
  const importFile = useImportFile(async file => {
    const result = await previewImport({ body: { file } }).unwrap();
    form.setValue('disciplineKey', inferDiscipline(disciplines, result.shots).key);
    form.setValue('sighterCount', 0);
    return result;
  });

  const { control } = form;
  const { preview } = importFile;
  const { disciplineKey, ...values } = useWatch({ control });
  const discipline = disciplines.find(({ key }) => key === disciplineKey);
  const canImport = importFile.isValid && !preview.isImported;
  const session = canImport && buildImportedSession(preview, { userId, discipline, ...values });

  const openSummary = () => navigation.replace('PracticeSummary', { sessionId: preview.sessionId });

  return (
    <Screen
      title={t('import.title')}
      footer={canImport && <SubmitButton form={form} label={t('import.submit')} />}
    >
      <ScrollContent>
        {!importFile.file && (
          <EmptyState
            icon="bullseye-arrow"
            title={t('import.sources')}
            message={t('import.instructions')}
          />
        )}
        <ImportFileCard importFile={importFile} hasIgnoredColumnNotice={false} />
        {importFile.isValid && preview.isImported && (
          <Banner
            message={t('import.duplicate')}
            actionLabel={t('import.open')}
            onAction={openSummary}
          />
        )}
        {canImport && (
          <>
            <SummaryHero session={session} discipline={discipline} points={[]} />
            <SelectField
              control={control}
              name="disciplineKey"
              label={t('form.discipline')}
              hint={t('import.disciplineHint')}
              options={disciplineOptions}
            />
            <PracticeDateField control={control} />
            <StepperField
              control={control}
              name="sighterCount"
              label={t('import.sighters')}
              hint={t('import.sightersHint', { count: preview.shots.length - values.sighterCount })}
              max={preview.shots.length - 1}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default ImportPracticeScreen;
