const { TEST_SETTINGS } = require('../../dev/stack/settings');
const { serveTestVideo } = require('../support/results');
const { captureScreen } = require('../support/screenshots');
const { buildTournamentLink } = require('../support/tournaments');

const STREAM_URL = `${TEST_SETTINGS.previewUrl}/stream.webm`;
const live = { login: 'follower', link: buildTournamentLink('Winter Open', '/live') };

/** The demo tournament has no stream, so this adds one to its response. */
const reloadWithStream = async (page, streamUrl) => {
  await page.route(`${TEST_SETTINGS.apiUrl}/tournaments/*`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), streamUrl } });
  });
  await page.reload();
  await page.getByRole('marquee').waitFor();
};

captureScreen('Live', { ...live, hasStates: true });
captureScreen('Live', {
  ...live,
  name: 'Live-stream',
  prepare: async (page, t) => {
    await serveTestVideo(page, STREAM_URL);
    await reloadWithStream(page, STREAM_URL);
    await page.getByRole('button', { name: t('live:stream.pause') }).waitFor();
  },
});
captureScreen('Live', {
  ...live,
  name: 'Live-stream-failed',
  prepare: async page => {
    await reloadWithStream(page, STREAM_URL);
    await page.getByRole('alert').waitFor();
  },
});
