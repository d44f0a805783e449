import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { USER } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import CertificationFormScreen from './CertificationFormScreen';

const renderForm = params =>
  renderScreen(CertificationFormScreen, {
    params: { userId: 'user-2', ...params },
    responses: {
      'GET /clubs/club-1/certification-types': [{ id: 'type-1', name: 'Smallbore handling' }],
      'GET /clubs/club-1/documents': { holder: USER },
      'POST /certifications': {},
      'POST /sign-offs': {},
    },
  });

test('issues a sign-off that is dated today', async () => {
  const { getRequestBodies } = await renderForm({ kind: 'signOff' });

  await userEvent.press(await screen.findByRole('button', { name: 'Confirm sign-off' }));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(getRequestBodies('POST /sign-offs')).toMatchObject([
    { userId: 'user-2', certificationTypeId: 'type-1', issuedOn: '2027-03-01', expiresOn: null },
  ]);
});

test('submits a certification with the chosen date of issue', async () => {
  const { getRequestBodies } = await renderForm();

  await userEvent.press(await screen.findByRole('button', { name: /Issued on/ }));
  fireEvent.changeText(screen.getByTestId('date-picker'), '2026-11-20');
  await userEvent.press(screen.getByRole('button', { name: 'Send for verification' }));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(getRequestBodies('POST /certifications')).toMatchObject([{ issuedOn: '2026-11-20' }]);
});
