import { act, screen, userEvent } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { CLUB, USER } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import { useIsSignedIn } from '../../auth/hooks';
import { saveSyncItem } from '../../sync/syncQueue';
import DeleteAccountScreen from './DeleteAccountScreen';

// The root navigator removes the screen in the same way when the session ends.
const SignedInScreen = () => useIsSignedIn() && <DeleteAccountScreen />;

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

const renderDeletion = ({ preview, hasPassword = false, deletionResponse = '' } = {}) =>
  renderScreen(SignedInScreen, {
    user: { ...USER, hasPassword },
    responses: {
      'GET /users/me/deletion-preview': {
        remainingBalances: [],
        soleOrganizerClubs: [],
        ...preview,
      },
      'POST /users/me/deletion': deletionResponse,
    },
  });

test('the screen and the confirmation both name the remaining balance', async () => {
  await renderDeletion({ preview: { remainingBalances: [{ club: CLUB, balanceCents: 4250 }] } });

  await pressButton('Delete my account');

  expect(screen.getAllByText(/€42.50 at Northgate Rifle Club/)).toHaveLength(2);
});

test('cancelling the confirmation deletes nothing', async () => {
  const { getRequestBodies } = await renderDeletion();

  await pressButton('Delete my account');
  await pressButton('Cancel');

  expect(getRequestBodies('POST /users/me/deletion')).toEqual([]);
});

test('the last organizer is offered a hand-over instead of deletion', async () => {
  await renderDeletion({ preview: { soleOrganizerClubs: [CLUB] } });

  expect(await screen.findByRole('button', { name: 'Choose a new organizer' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

test('a wrong password is shown beside its field', async () => {
  const deletionResponse = replyWithError(422, 'wrong_password', { field: 'password' });
  await renderDeletion({ hasPassword: true, deletionResponse });

  await userEvent.paste(await screen.findByLabelText('Confirm with your password'), 'wrong');
  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
});

test('deletion removes the tokens, cache and unsent changes from the phone', async () => {
  const { services, store } = await renderDeletion();
  const failedItem = { id: 'item-1', userId: USER.id, error: { code: 'not_found' } };
  await act(() => store.dispatch(saveSyncItem(failedItem)));

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  await screen.findByText('Your account is deleted');
  expect(await services.secureStorage.getAllKeys()).toEqual([]);
  expect(await services.storage.getAllKeys()).toEqual([]);
});
