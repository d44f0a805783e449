const { TEST_SETTINGS } = require('../../dev/stack/settings');
const { createMember } = require('../support/accounts');
const { typeOnKeypad } = require('../support/keypad');
const { expect, pressButton, test } = require('../support/phone');
const { createCompetition, serveTestVideo } = require('../support/results');

test('acceptance check 5: at 580.0 each, 25 inner tens rank above 20', async ({ openPhone }) => {
  const { organizer, entries, saveScore, path } = await createCompetition([
    'Ana Lopez',
    'Ben Clark',
  ]);
  for (const [index, score] of [97, 97, 97, 97, 96, 96].entries()) {
    const series = index + 1;
    await saveScore(entries[0], { series, score, innerTens: series < 6 ? 4 : 0 });
    await saveScore(entries[1], { series, score, innerTens: series < 6 ? 5 : 0 });
  }
  const page = await openPhone(organizer, path);

  await page.getByRole('tab', { name: 'Standings' }).click();

  await expect(page.getByTestId('standing-row')).toHaveText([
    /^1Ben Clark.*Ahead on inner tens25x580\.0$/,
    /^2Ana Lopez.*20x580\.0$/,
  ]);
});

test('acceptance check 6: six qualifiers fill eight slots, with byes for seeds 1 and 2', async ({
  openPhone,
}) => {
  const names = ['Sixth', 'Fifth', 'Fourth', 'Third', 'Second', 'First'];
  const { organizer, entries, saveScore, path } = await createCompetition(names, {
    format: 'bracket',
  });
  await Promise.all(entries.map((entry, index) => saveScore(entry, { score: 100 + index })));
  const page = await openPhone(organizer, `${path}?tab=bracket`);

  await pressButton(page, 'Generate bracket');
  await expect(page.getByLabel('Qualifiers')).toHaveValue('6');
  await pressButton(page, 'Generate bracket');

  await expect(page.getByTestId(/^match-1-/)).toHaveText([
    '1FirstBye',
    '4Fourth5Fifth',
    '2SecondBye',
    '3Third6Sixth',
  ]);
});

test('acceptance check 10: the hidden ticker stays hidden after a restart', async ({
  openPhone,
}) => {
  const streamUrl = `${TEST_SETTINGS.previewUrl}/stream.webm`;
  const { organizer, entries, saveScore, path } = await createCompetition(['Ana Lopez'], {
    streamUrl,
  });
  await organizer.post(`${path}/start`);
  await saveScore(entries[0], { score: 104.2 });
  const page = await openPhone(organizer, path);
  await serveTestVideo(page, streamUrl);
  await page.goto(`${path}/live`);
  await expect(page.getByRole('marquee')).toContainText('Lopez104.2');

  await page.getByRole('switch', { name: 'Score ticker' }).click();
  await expect(page.getByRole('marquee')).toBeHidden();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Score ticker' })).not.toBeChecked();
  await expect(page.getByRole('marquee')).toBeHidden();
});

test('standings update on a second phone without a refresh', async ({ openPhone }) => {
  const { club, organizer, path } = await createCompetition(['Ana Lopez']);
  const viewerPage = await openPhone(await createMember(club), `${path}?tab=standings`);
  await expect(viewerPage.getByTestId('standing-row')).toContainText('Ana Lopez');
  const officialPage = await openPhone(organizer, `${path}/score-entry`);

  await typeOnKeypad(officialPage, '103.6');
  await pressButton(officialPage, 'Save');

  await expect(viewerPage.getByTestId('standing-row')).toHaveText(/^1Ana Lopez.*103\.6$/);
});

test('a result list with unknown athletes is imported as guests', async ({ openPhone }) => {
  const { organizer, path } = await createCompetition(['Ana Lopez']);
  const buffer = Buffer.from('Name;Serie 1\nLOPEZ Ana;101,5\nBen Clark;103,0');
  const page = await openPhone(organizer, `${path}?tab=results`);

  await pressButton(page, 'Import a file');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('switch', { name: 'Add 1 unknown athlete' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await expect(page.getByTestId('standing-row')).toHaveText([
    /^1Ben Clark.*103\.0/,
    /^2Ana Lopez.*101\.5/,
  ]);
});
