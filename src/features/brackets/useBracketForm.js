import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGenerateBracketMutation } from '../../api';
import { getErrorMessage } from '../../api/errors';
import { useApiForm, useConfirmation, useToast } from '../../components';
import { buildNumberSchema, yup } from '../../utils/validation';
import { MAX_QUALIFIER_COUNT, MIN_QUALIFIER_COUNT } from './seeds';

const DEFAULT_QUALIFIER_COUNT = 8;
const SCHEMA = yup.object({
  qualifierCount: buildNumberSchema()
    .required()
    .integer()
    .min(MIN_QUALIFIER_COUNT)
    .max(MAX_QUALIFIER_COUNT),
});

/** The form's `seedUserIds` stay null, for seeding by rank, until the organizer moves an athlete. */
const useBracketForm = (tournamentId, candidateCount) => {
  const { t } = useTranslation('brackets');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [generateBracket] = useGenerateBracketMutation();

  const submitBracket = async body => {
    const { error } = await generateBracket({ tournamentId, body });
    if (!error) {
      showToast(t('form.done'));
      navigation.goBack();
      return;
    }
    if (error.code !== 'bracket_has_results') {
      throw error;
    }
    const isConfirmed = await requestConfirmation({
      title: t('form.discardTitle'),
      message: getErrorMessage(error),
      confirmLabel: t('form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitBracket({ ...body, discardResults: true });
    }
  };

  return useApiForm({
    schema: SCHEMA,
    defaultValues: {
      qualifierCount: String(Math.min(candidateCount, DEFAULT_QUALIFIER_COUNT)),
      isPerDivision: false,
      hasBronzeMatch: false,
      seedUserIds: null,
    },
    onSubmit: submitBracket,
  });
};

export default useBracketForm;
