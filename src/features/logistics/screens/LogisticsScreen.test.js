import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import LogisticsItemScreen from './LogisticsItemScreen';
import LogisticsScreen from './LogisticsScreen';

const PERMIT = {
  id: 'item-1',
  category: 'permit',
  title: 'Event permit',
  notes: '',
  owner: null,
  dueOn: '2020-01-01',
  status: 'todo',
  isOverdue: true,
  attachments: [],
};
const MEDALS = { ...PERMIT, id: 'item-2', title: 'Medals', status: 'done', isOverdue: false };

const renderChecklist = (Screen, isOrganizer = true) =>
  renderScreen(Screen, {
    params: { tournamentId: 'tournament-1', itemId: PERMIT.id },
    responses: {
      'GET /tournaments/tournament-1/logistics': {
        tournamentName: 'Spring Cup',
        isOrganizer,
        items: [PERMIT, MEDALS],
      },
      'PATCH /logistics-items/item-1': PERMIT,
    },
  });

test('summarizes progress and overdue items', async () => {
  await renderChecklist(LogisticsScreen);

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
});

test('the checkbox marks an item as done', async () => {
  const { getRequestBodies } = await renderChecklist(LogisticsScreen);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Event permit' }));

  expect(getRequestBodies('PATCH /logistics-items/item-1')).toEqual([{ status: 'done' }]);
});

test('an owner sends only the fields that they may change', async () => {
  const { getRequestBodies } = await renderChecklist(LogisticsItemScreen, false);

  await userEvent.press(await screen.findByRole('radio', { name: 'In progress' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(getRequestBodies('PATCH /logistics-items/item-1')).toEqual([
    { status: 'doing', notes: '', attachmentIds: [] },
  ]);
});
