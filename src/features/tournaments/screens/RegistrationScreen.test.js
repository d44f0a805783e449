import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildEntry, buildTournament } from '../../../../test/fixtures/tournaments';
import { renderScreen } from '../../../../test/renderScreen';
import RegistrationScreen from './RegistrationScreen';

const renderRegistration = async (tournament, ineligibilityReasons = []) => {
  const runtime = await renderScreen(RegistrationScreen, {
    params: { tournamentId: 'tournament-1' },
    responses: {
      'GET /tournaments/tournament-1': buildTournament({ feeCents: 2500, ...tournament }),
      'GET /tournaments/tournament-1/registration-preview': {
        ineligibilityReasons,
        homeClub: 'Northgate',
      },
      'POST /registrations': buildEntry({ status: 'pending_payment' }),
    },
  });
  await screen.findByDisplayValue('Northgate');
  return runtime;
};

const getSubmitButton = () => screen.getByRole('button', { name: 'Continue to payment' });

test('an unsigned waiver is listed and blocks the entry', async () => {
  const reason = { code: 'waiver_unsigned', subjectId: 'waiver-1', subjectName: 'Range rules' };

  await renderRegistration({}, [reason]);

  expect(screen.getByText('Range rules')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('requires a division when the tournament has divisions', async () => {
  await renderRegistration({ divisions: ['Women', 'Men'] });

  await userEvent.press(getSubmitButton());

  expect(await screen.findByText('Choose a division.')).toBeOnTheScreen();
});

test('a held entry continues to checkout', async () => {
  const { onNavigate } = await renderRegistration({});

  await userEvent.press(getSubmitButton());

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Checkout', {
      purpose: 'registration',
      referenceId: 'entry-1',
    }),
  );
});

test('a retry repeats the id of the failed request', async () => {
  const { server, getRequestBodies } = await renderRegistration({});
  server.onPost('/registrations').networkError();

  await userEvent.press(getSubmitButton());
  await screen.findByRole('alert');
  await userEvent.press(getSubmitButton());

  const [firstBody, secondBody] = getRequestBodies('POST /registrations');
  expect(secondBody.id).toBe(firstBody.id);
});
