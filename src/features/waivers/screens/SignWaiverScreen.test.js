import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { USER } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import SignWaiverScreen from './SignWaiverScreen';

const DRAWING = { uri: 'file:///signature.png', name: 'signature.png', type: 'image/png' };
const DOCUMENT_ROUTE = 'GET /waiver-templates/template-1/document';

const buildWaiverDocument = version => ({
  athlete: USER,
  waiver: {
    template: { id: 'template-1', title: 'Range safety rules', version },
    status: 'unsigned',
    signatureId: null,
  },
  file: { id: 'file-1', url: 'https://api.example.org/rules.pdf', contentType: 'application/pdf' },
  isMinor: false,
  canSign: true,
});

const renderWaiver = responses =>
  renderScreen(SignWaiverScreen, {
    params: { templateId: 'template-1' },
    responses: {
      [DOCUMENT_ROUTE]: buildWaiverDocument(3),
      'POST /uploads': { id: 'upload-1' },
      'POST /waiver-signatures': {},
      ...responses,
    },
  });

const continueToSignature = async () => {
  fireEvent(await screen.findByTestId('pdf-viewer'), 'load');
  await userEvent.press(screen.getByRole('button', { name: 'Continue to sign' }));
};

const submitSignature = async () => {
  await userEvent.paste(screen.getByLabelText('Your full name'), 'Elena Costa');
  fireEvent(screen.getByTestId('signature-pad'), 'change', DRAWING);
  await userEvent.press(screen.getByRole('checkbox'));
  await userEvent.press(screen.getByRole('button', { name: 'Sign waiver' }));
};

test('does not offer signing when the PDF fails to load', async () => {
  await renderWaiver();

  fireEvent(await screen.findByTestId('pdf-viewer'), 'error');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
  expect(screen.getByRole('button', { name: 'Continue to sign' })).toBeDisabled();
});

test('sends the name, the drawing and the version that was read', async () => {
  const { getRequestBodies } = await renderWaiver();
  await continueToSignature();

  await submitSignature();

  expect(await screen.findByText('Waiver signed')).toBeOnTheScreen();
  expect(getRequestBodies('POST /waiver-signatures')).toMatchObject([
    { version: 3, signedName: 'Elena Costa', fileId: 'upload-1', hasAgreed: true },
  ]);
});

test('names the missing drawing and agreement', async () => {
  await renderWaiver();
  await continueToSignature();

  await userEvent.press(screen.getByRole('button', { name: 'Sign waiver' }));

  expect(await screen.findByText('Draw your signature.')).toBeOnTheScreen();
  expect(screen.getByText('Tick the box to agree.')).toBeOnTheScreen();
});

test.each([
  [['strokeStart'], false],
  [['strokeStart', 'change'], true],
])('after the pad events %j, scrollEnabled is %s', async (eventNames, expectedValue) => {
  await renderWaiver();
  await continueToSignature();

  eventNames.forEach(name => fireEvent(screen.getByTestId('signature-pad'), name, DRAWING));

  expect(await screen.findByTestId('signature-form')).toHaveProp('scrollEnabled', expectedValue);
});

test('returns to reading when a new version appeared before signing', async () => {
  let version = 3;
  await renderWaiver({
    [DOCUMENT_ROUTE]: () => [200, buildWaiverDocument(version)],
    'POST /waiver-signatures': () => [409, { code: 'waiver_superseded' }],
  });
  await continueToSignature();
  version = 4;

  await submitSignature();

  expect(await screen.findByText('Version 4 · Elena Costa')).toBeOnTheScreen();
  expect(screen.getByText(/published a new version/)).toBeOnTheScreen();
});
