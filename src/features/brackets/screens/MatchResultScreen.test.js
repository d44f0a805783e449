import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  DECIDED_MATCHES,
  OPEN_MATCHES,
  SCORED_TOURNAMENT,
} from '../../../../test/fixtures/results';
import { renderScreen } from '../../../../test/renderScreen';
import MatchResultScreen from './MatchResultScreen';

const ROUTE = 'POST /match-results';

const renderMatch = (matches, tournamentValues) =>
  renderScreen(MatchResultScreen, {
    params: { tournamentId: 'tournament-1', matchId: 'match-1-1' },
    responses: {
      'GET /tournaments/tournament-1': { ...SCORED_TOURNAMENT, ...tournamentValues },
      'GET /tournaments/tournament-1/bracket': { standingsVersion: 1, matches, placements: [] },
      [ROUTE]: { state: 'current', standingsVersion: 2 },
    },
  });

const saveScores = async (digitA, digitB) => {
  await userEvent.press(await screen.findByLabelText(digitA));
  await userEvent.press(screen.getByText('Athlete 4'));
  await userEvent.press(screen.getByLabelText(digitB));
  await userEvent.press(screen.getByLabelText('Save result'));
};

const chooseWinner = name => userEvent.press(screen.getAllByText(name).at(-1));

const expectRequest = ({ getRequestBodies }, expectedValues) =>
  waitFor(() => expect(getRequestBodies(ROUTE)).toMatchObject([expectedValues]));

test('the higher score wins', async () => {
  const runtime = await renderMatch(OPEN_MATCHES);

  await saveScores('3', '7');

  await expectRequest(runtime, { scoreA: 3, scoreB: 7, winnerId: 'athlete-4' });
});

test('level scores ask for the winner of the shoot-off', async () => {
  const runtime = await renderMatch(OPEN_MATCHES);
  await saveScores('7', '7');

  await chooseWinner('Athlete 1');

  await expectRequest(runtime, { scoreA: 7, scoreB: 7, winnerId: 'athlete-1' });
});

test('a walkover has a winner and no scores', async () => {
  const runtime = await renderMatch(OPEN_MATCHES);
  await userEvent.press(await screen.findByText('Record a walkover'));

  await chooseWinner('Athlete 4');

  await expectRequest(runtime, { scoreA: null, scoreB: null, winnerId: 'athlete-4' });
});

test('an organizer confirms the listed matches that another winner resets', async () => {
  const runtime = await renderMatch(DECIDED_MATCHES);
  await saveScores('3', '7');
  await screen.findByText(/Final: Athlete 1 – Athlete 2/);

  await userEvent.press(screen.getByLabelText('Reset and save'));

  await expectRequest(runtime, { resetDependentMatches: true });
});

test('a range officer cannot reset later matches', async () => {
  const { getRequestBodies } = await renderMatch(DECIDED_MATCHES, { isOrganizer: false });

  await saveScores('3', '7');

  expect(await screen.findByText(/An organizer must enter and confirm/)).toBeOnTheScreen();
  expect(getRequestBodies(ROUTE)).toEqual([]);
});
