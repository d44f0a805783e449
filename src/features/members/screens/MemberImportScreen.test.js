import { screen, userEvent } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { buildImportResult } from '../../../../test/fixtures/members';
import { renderScreen } from '../../../../test/renderScreen';
import MemberImportScreen from './MemberImportScreen';

const FILE = { uri: 'file:///members.csv', name: 'members.csv', type: 'text/csv' };
const AMBIGUOUS_RESULT = buildImportResult({
  errorCount: 1,
  errors: [
    { row: 7, column: 'Born', value: '03/04/2009', code: 'cell_ambiguous_date', details: {} },
  ],
});

const previewFile = async response => {
  const runtime = await renderScreen(MemberImportScreen, {
    roles: ['organizer'],
    services: { filePicker: { pickFile: async () => FILE } },
    responses: {
      'POST /clubs/club-1/member-imports': response,
      'GET /clubs/club-1/member-summary': { invitableCount: 0 },
    },
  });
  await userEvent.press(screen.getByText('Choose a file'));
  return runtime;
};

test('a row error names its row and column and prevents the import', async () => {
  await previewFile(AMBIGUOUS_RESULT);

  expect(await screen.findByText('Row 7 · Born')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('the chosen date order applies to the preview and to the import', async () => {
  const { server } = await previewFile(({ params }) => [
    200,
    params.dateOrder ? buildImportResult() : AMBIGUOUS_RESULT,
  ]);

  await userEvent.press(await screen.findByRole('button', { name: 'The month' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Import 2 members' }));

  expect(await screen.findByText('2 added, 0 updated.')).toBeOnTheScreen();
  expect(server.history.post.map(({ params }) => params)).toEqual([
    { dryRun: true },
    { dryRun: true, dateOrder: 'month_first' },
    { dateOrder: 'month_first' },
  ]);
});

test('a file in another encoding gets the remedy', async () => {
  await previewFile(replyWithError(422, 'table_not_utf8'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/save it as “CSV UTF-8”/);
});
