const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/stack/settings');
const { createClub, signInToDemoClub } = require('../support/accounts');
const { expect, test } = require('../support/phone');
const { createCompetition } = require('../support/results');
const { captureScreen } = require('../support/screenshots');
const { buildTournamentLink } = require('../support/tournaments');

const createEmptyCompetition = async () => (await createCompetition([])).organizer;
const getOwnResultsLink = account => `/athletes/${account.user.id}/results`;

captureScreen('TournamentDetail', {
  name: 'Standings',
  login: 'athlete',
  link: buildTournamentLink('Winter Open', '?tab=standings'),
  hasStates: true,
});
captureScreen('TournamentDetail', {
  name: 'Standings-empty',
  login: createEmptyCompetition,
  link: buildTournamentLink('Harbour Open', '?tab=standings'),
});
captureScreen('TournamentDetail', {
  name: 'Results-running',
  login: 'organizer',
  link: buildTournamentLink('Winter Open', '?tab=results'),
});
captureScreen('TournamentDetail', {
  name: 'Results-podium',
  login: 'athlete',
  link: buildTournamentLink('Three Clubs Trophy', '?tab=results'),
});
captureScreen('AthleteResults', { login: 'athlete', link: getOwnResultsLink });
captureScreen('AthleteResults', {
  name: 'AthleteResults-empty',
  login: async () => (await createClub()).organizer,
  link: getOwnResultsLink,
});

const PUBLIC_PAGES = {
  PublicResults: '',
  PublicStartList: '/start-list',
  PublicBracket: '/bracket',
};
const DISPLAYS = {
  phone: { viewport: { width: 390, height: 844 }, media: 'screen' },
  tv: { viewport: { width: 1920, height: 1080 }, media: 'screen' },
  paper: { viewport: { width: 720, height: 1020 }, media: 'print' },
};

Object.entries(PUBLIC_PAGES).forEach(([name, suffix]) =>
  test(`${name} on a phone, a TV and paper`, async ({ openPhone }) => {
    const organizer = await signInToDemoClub('organizer');
    const { publicUrl } = await organizer.get(
      await buildTournamentLink('Winter Open', '')(organizer),
    );
    const page = await openPhone(null, publicUrl + suffix);
    await expect(page.getByRole('heading', { name: 'Winter Open' })).toBeVisible();

    for (const [display, { viewport, media }] of Object.entries(DISPLAYS)) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ media });
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots/results', `${name}.${display}.png`),
      });
    }
  }),
);
