import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildStandingRow,
  buildTicker,
  SCORED_TOURNAMENT,
} from '../../../../test/fixtures/results';
import { renderScreen } from '../../../../test/renderScreen';
import LiveCard from '../components/LiveCard';
import { TICKER_POLL_INTERVAL_MS } from '../useTicker';
import LiveScreen from './LiveScreen';

const TICKER_ROUTE = 'GET /tournaments/tournament-1/ticker';
const STREAM_URL = 'https://stream.example.org/live.m3u8';

const renderLive = async ({ streamUrl = null, ticker = buildTicker() } = {}) => {
  const runtime = await renderScreen(LiveScreen, {
    params: { tournamentId: 'tournament-1' },
    responses: {
      'GET /tournaments/tournament-1': { ...SCORED_TOURNAMENT, streamUrl },
      [TICKER_ROUTE]: ticker,
    },
  });
  await screen.findByText('Latest scores');
  return runtime;
};

test('shows a pushed score without a request', async () => {
  const { services, getRequestBodies } = await renderLive();
  const latestScores = [
    { id: 'score-1', userId: 'athlete-2', name: 'Anika Rao', series: 1, score: 103.2 },
  ];

  await act(() =>
    services.liveSocket.receiveEvent(
      'score.saved',
      buildTicker({ standingsVersion: 2, latestScores }),
    ),
  );
  await act(() => jest.advanceTimersByTimeAsync(TICKER_POLL_INTERVAL_MS / 2));

  expect(screen.getByText('103.2')).toBeOnTheScreen();
  expect(getRequestBodies(TICKER_ROUTE)).toHaveLength(1);
});

test('polls the ticker when nothing is pushed', async () => {
  const { getRequestBodies } = await renderLive();

  await act(() => jest.advanceTimersByTimeAsync(TICKER_POLL_INTERVAL_MS));

  expect(getRequestBodies(TICKER_ROUTE)).toHaveLength(2);
});

test('shows the rank of a followed athlete and the gap to the podium', async () => {
  const leaders = [629.4, 628.1, 628.1, 625.7].map((total, index) =>
    buildStandingRow({ userId: `athlete-${index}`, rank: index + 1, total }),
  );

  await renderLive({
    ticker: buildTicker({ leaders, followed: [{ standing: leaders[3], laneName: null }] }),
  });

  expect(screen.getByText('4th')).toBeOnTheScreen();
  expect(screen.getByText('2.4')).toBeOnTheScreen();
});

test('hands a YouTube link to the video app', async () => {
  const streamUrl = 'https://www.youtube.com/watch?v=final';
  Linking.canOpenURL.mockResolvedValue(true);
  await renderLive({ streamUrl });

  await userEvent.press(screen.getByRole('button', { name: 'Watch in the video app' }));

  expect(Linking.openURL).toHaveBeenCalledWith(streamUrl);
});

test('buffers again when a failed stream is retried', async () => {
  await renderLive({ streamUrl: STREAM_URL });
  fireEvent(screen.getByTestId('video-player'), 'error');

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByLabelText('Loading the stream')).toBeOnTheScreen();
});

test('switches the player to fullscreen', async () => {
  await renderLive({ streamUrl: STREAM_URL });

  await userEvent.press(screen.getByRole('button', { name: 'Fullscreen' }));

  expect(screen.getByTestId('video-player')).toHaveProp('isFullscreen', true);
});

test('the live card opens this screen', async () => {
  const { onNavigate } = await renderScreen(() => <LiveCard tournament={SCORED_TOURNAMENT} />, {
    responses: { [TICKER_ROUTE]: buildTicker() },
  });

  await userEvent.press(await screen.findByText('Mira Lindqvist'));

  expect(onNavigate).toHaveBeenCalledWith('Live', { tournamentId: 'tournament-1' });
});
