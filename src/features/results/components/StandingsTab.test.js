import { act, screen, userEvent } from '@testing-library/react-native';
import { buildStandingRow, SCORED_TOURNAMENT } from '../../../../test/fixtures/results';
import { renderScreen } from '../../../../test/renderScreen';
import { MIN_REFETCH_INTERVAL_MS } from '../../live/useLiveRefetch';
import StandingsTab from './StandingsTab';

const ROUTE = 'GET /tournaments/tournament-1/standings';

const renderStandings = async (standings, tournamentValues) => {
  const tournament = { ...SCORED_TOURNAMENT, ...tournamentValues };
  const runtime = await renderScreen(() => <StandingsTab tournament={tournament} />, {
    responses: { [ROUTE]: () => [200, standings] },
  });
  await screen.findByText('Mira Lindqvist');
  return runtime;
};

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('a burst of scores causes one refetch, which shows the last of them', async () => {
  const standings = { standingsVersion: 1, rows: [buildStandingRow()] };
  const { services, getRequestBodies } = await renderStandings(standings);

  for (const standingsVersion of [2, 3, 4]) {
    Object.assign(standings, {
      standingsVersion,
      rows: [buildStandingRow({ total: standingsVersion })],
    });
    await act(() =>
      services.liveSocket.receiveEvent('score.saved', {
        tournamentId: 'tournament-1',
        standingsVersion,
      }),
    );
    await advanceTime(300);
  }
  await advanceTime(MIN_REFETCH_INTERVAL_MS);

  expect(screen.getByText('4.0')).toBeOnTheScreen();
  expect(getRequestBodies(ROUTE)).toHaveLength(2);
});

test('fetches a change that was missed while the socket was disconnected', async () => {
  const standings = { standingsVersion: 1, rows: [buildStandingRow()] };
  const { liveSocket } = (await renderStandings(standings)).services;
  Object.assign(standings, { standingsVersion: 2, rows: [buildStandingRow({ total: 210.5 })] });
  liveSocket.emit.mockImplementation((name, payload, acknowledge) =>
    acknowledge?.({ standingsVersion: 2 }),
  );

  await act(() => liveSocket.receiveEvent('connect'));
  await advanceTime(MIN_REFETCH_INTERVAL_MS);

  expect(await screen.findByText('210.5')).toBeOnTheScreen();
});

test('a division shows its own ranks', async () => {
  const rows = [
    buildStandingRow({ division: 'Women', divisionRank: 1 }),
    buildStandingRow({
      userId: 'athlete-2',
      name: 'Jonas Weber',
      rank: 2,
      division: 'Men',
      divisionRank: 1,
    }),
  ];
  await renderStandings({ standingsVersion: 1, rows }, { divisions: ['Women', 'Men'] });

  await userEvent.press(screen.getByRole('radio', { name: 'Men' }));

  expect(screen.getByTestId('standing-row')).toHaveTextContent(/^1Jonas Weber/);
});

test('an incomplete result shows its series count and average', async () => {
  const rows = [buildStandingRow({ seriesScores: [104, 105, null], total: 209 })];

  await renderStandings({ standingsVersion: 1, rows });

  expect(screen.getByTestId('standing-row')).toHaveTextContent(/2\/3 series · avg 104\.5/);
});
