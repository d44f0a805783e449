import { act, screen, userEvent } from '@testing-library/react-native';
import { buildEntry, buildTournament, SCHEDULE } from '../../../../test/fixtures/tournaments';
import { renderScreen } from '../../../../test/renderScreen';
import TournamentDetailScreen from './TournamentDetailScreen';

const PATH = '/tournaments/tournament-1';
const OFFER = {
  status: 'pending_payment',
  offeredAt: '2100-03-01T12:00:00Z',
  expiresAt: '2100-03-03T12:00:00Z',
};

const renderDetail = (tournament, { tab, ...options } = {}) =>
  renderScreen(TournamentDetailScreen, {
    params: { tournamentId: 'tournament-1', tab },
    responses: {
      [`GET ${PATH}`]: buildTournament(tournament),
      [`GET ${PATH}/schedule`]: SCHEDULE,
      [`POST ${PATH}/schedule/moves`]: '',
    },
    ...options,
  });

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

test('names the refund before withdrawing', async () => {
  const payment = { id: 'payment-1', status: 'captured', amountCents: 2500 };
  await renderDetail({ viewerEntries: [buildEntry({ feeCents: 2500, payment })] });

  await pressButton('Withdraw');

  expect(screen.getByText(/€25.00 is refunded in full/)).toBeOnTheScreen();
});

test('a paid offer leads to checkout', async () => {
  const { onNavigate } = await renderDetail({
    viewerEntries: [buildEntry({ ...OFFER, feeCents: 2500 })],
  });

  await pressButton('Pay €25.00');

  expect(onNavigate).toHaveBeenCalledWith('Checkout', {
    purpose: 'registration',
    referenceId: 'entry-1',
  });
});

test('a follower cannot act on a followed entry', async () => {
  const viewerEntries = [buildEntry({ ...OFFER, relation: 'followed' })];

  await renderDetail({ viewerEntries }, { roles: ['follower'] });

  expect(await screen.findByText('Elena Costa')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Accept|Withdraw|Register/ })).not.toBeOnTheScreen();
});

test('a guardian registers their child', async () => {
  const child = { id: 'child-1', name: 'Leo Martin', photoUrl: null };
  const { onNavigate } = await renderDetail({}, { roles: ['follower'], dependents: [child] });

  await pressButton('Register Leo');

  expect(onNavigate).toHaveBeenCalledWith('Registration', {
    tournamentId: 'tournament-1',
    userId: 'child-1',
  });
});

test('shows a status change from another phone', async () => {
  const { server, services } = await renderDetail({});
  await screen.findByText('Entries open');
  server.onGet(PATH).reply(200, buildTournament({ status: 'running', isRegistrationOpen: false }));

  act(() => {
    services.liveSocket.receiveEvent('standings.changed', {
      tournamentId: 'tournament-1',
      standingsVersion: 1,
    });
  });

  expect(await screen.findByText('LIVE')).toBeOnTheScreen();
});

test('an organizer swaps athletes of two relays', async () => {
  const { getRequestBodies } = await renderDetail({ isOrganizer: true }, { tab: 'schedule' });

  await pressButton(/Elena Costa/);
  await userEvent.press(screen.getByRole('radio', { name: 'Relay 2' }));
  await pressButton(/Anika Rao/);

  expect(await screen.findByText('Schedule updated')).toBeOnTheScreen();
  expect(getRequestBodies(`POST ${PATH}/schedule/moves`)).toEqual([
    { registrationId: 'entry-1', assignmentId: 'assignment-2' },
  ]);
});
