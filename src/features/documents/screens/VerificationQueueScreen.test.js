import { screen, userEvent } from '@testing-library/react-native';
import { USER } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import VerificationQueueScreen from './VerificationQueueScreen';

const REVIEW_ROUTE = 'POST /licenses/license-1/review';

const buildLicense = () => ({
  id: 'license-1',
  revision: 2,
  number: 'NSF-1',
  issuer: 'National Shooting Federation',
  expiresOn: '2028-01-01',
  file: null,
  status: 'pending',
});

const renderQueue = (license, reviewResponse = null) => {
  const items = [{ id: license.id, submittedAt: '2027-02-27T12:00:00Z', holder: USER, license }];
  return renderScreen(VerificationQueueScreen, {
    roles: ['organizer'],
    responses: {
      'GET /clubs/club-1/pending-documents': { items, nextCursor: null },
      [REVIEW_ROUTE]: reviewResponse,
    },
  });
};

test('verifies the revision that is on screen', async () => {
  const { getRequestBodies } = await renderQueue(buildLicense());

  await userEvent.press(await screen.findByRole('button', { name: 'Verify' }));

  expect(await screen.findByText('Document verified')).toBeOnTheScreen();
  expect(getRequestBodies(REVIEW_ROUTE)).toEqual([
    { clubId: 'club-1', revision: 2, isVerified: true },
  ]);
});

test('sends the reason of a rejection', async () => {
  const { getRequestBodies } = await renderQueue(buildLicense());

  await userEvent.press(await screen.findByRole('button', { name: 'Reject' }));
  await userEvent.paste(screen.getByLabelText('Reason (optional)'), 'The photo is blurred.');
  await userEvent.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1));

  expect(await screen.findByText('Document rejected')).toBeOnTheScreen();
  expect(getRequestBodies(REVIEW_ROUTE)).toMatchObject([
    { isVerified: false, note: 'The photo is blurred.' },
  ]);
});

test('shows the new details of a license that was edited meanwhile', async () => {
  const license = buildLicense();
  await renderQueue(license, () => [409, { code: 'license_changed' }]);
  Object.assign(license, { revision: 3, number: 'NSF-2' });

  await userEvent.press(await screen.findByRole('button', { name: 'Verify' }));

  expect(await screen.findByText('NSF-2')).toBeOnTheScreen();
  expect(screen.getByText(/edited in the meantime/)).toBeOnTheScreen();
});
