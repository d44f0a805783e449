import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useGetDeletionPreviewQuery } from '../../../api';
import {
  Banner,
  PasswordField,
  QueryView,
  Screen,
  Skeleton,
  SubmitButton,
  useApiForm,
  useConfirmation,
  useToast,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { yup } from '../../../utils/validation';
import ForgotPasswordButton from '../../auth/components/ForgotPasswordButton';
import { useCurrentUser } from '../../auth/hooks';
import DeletionConsequences from '../components/DeletionConsequences';
import SoleOrganizerCard from '../components/SoleOrganizerCard';
import deleteAccount from '../deleteAccount';

const buildSchema = user =>
  yup.object({ password: user.hasPassword ? yup.string().required() : yup.string() });

const DeleteAccountScreen = () => {
  const { t } = useTranslation('privacy');
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const previewQuery = useGetDeletionPreviewQuery();
  const canDelete = previewQuery.data?.soleOrganizerClubs.length === 0;

  const describeBalance = ({ club, balanceCents }) =>
    t('deletion.balance', { club: club.name, amount: formatMoney(balanceCents, club) });

  const form = useApiForm({
    schema: buildSchema(user),
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      const balanceMessages = previewQuery.data.remainingBalances.map(describeBalance);
      const isConfirmed = await requestConfirmation({
        title: t('deletion.confirmTitle'),
        message: [t('deletion.confirmMessage'), ...balanceMessages].join('\n\n'),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await dispatch(deleteAccount(password));
        showToast(t('deletion.done'));
      }
    },
  });

  return (
    <Screen
      title={t('deletion.title')}
      subtitle={user.email}
      footer={
        canDelete && <SubmitButton form={form} variant="danger" label={t('deletion.submit')} />
      }
    >
      <QueryView query={previewQuery} skeleton={<Skeleton rowCount={3} />}>
        {({ soleOrganizerClubs, remainingBalances }) => (
          <>
            {soleOrganizerClubs.map(club => (
              <SoleOrganizerCard key={club.id} club={club} />
            ))}
            {remainingBalances.map(balance => (
              <Banner
                key={balance.club.id}
                tone="warning"
                icon="wallet-outline"
                message={describeBalance(balance)}
              />
            ))}
            <DeletionConsequences />
            {canDelete && user.hasPassword && (
              <>
                <PasswordField control={form.control} label={t('deletion.password')} />
                <ForgotPasswordButton getEmail={() => user.email} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default DeleteAccountScreen;
