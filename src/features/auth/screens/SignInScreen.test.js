import { screen, userEvent } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { buildSession, USER } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import { selectUser } from '../authSlice';
import { buildCodeChallenge } from '../pkce';
import SignInScreen from './SignInScreen';

const PROVIDER = {
  name: 'Club ID',
  startUrl: 'https://api.example.org/auth/oidc/start',
  redirectUrl: 'tenring://oidc-result',
};

const renderSignIn = responses =>
  renderScreen(SignInScreen, {
    user: null,
    responses: {
      'GET /auth/options': { provider: PROVIDER },
      'POST /auth/oidc/login': { session: buildSession(), suggestedName: USER.name },
      ...responses,
    },
  });

const signInWithProvider = async (
  { browser },
  resultUrl = `${PROVIDER.redirectUrl}?code=code-1`,
) => {
  browser.openAuthSession.mockResolvedValue(resultUrl);
  await userEvent.press(await screen.findByRole('button', { name: 'Continue with Club ID' }));
};

test('offers no provider button when the server has none', async () => {
  await renderSignIn({ 'GET /auth/options': { provider: null } });

  expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
});

test('a wrong password shows the error and keeps the email', async () => {
  await renderSignIn({ 'POST /auth/login': replyWithError(401, 'invalid_credentials') });

  await userEvent.paste(screen.getByLabelText('Email'), USER.email);
  await userEvent.paste(screen.getByLabelText('Password'), 'wrong');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/not correct/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(USER.email);
});

test('the reset form receives the typed email', async () => {
  const { onNavigate } = await renderSignIn();

  await userEvent.paste(screen.getByLabelText('Email'), USER.email);
  await userEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));

  expect(onNavigate).toHaveBeenCalledWith('ForgotPassword', { email: USER.email });
});

test('a known identity is signed in', async () => {
  const { services, store } = await renderSignIn();

  await signInWithProvider(services);

  expect(selectUser(store.getState())).toEqual(USER);
});

test('the code is sent with the verifier of the challenge in the start URL', async () => {
  const { services, getRequestBodies } = await renderSignIn();

  await signInWithProvider(services);

  const [{ code, codeVerifier }] = getRequestBodies('POST /auth/oidc/login');
  expect(code).toBe('code-1');
  expect(services.browser.openAuthSession).toHaveBeenCalledWith(
    `${PROVIDER.startUrl}?codeChallenge=${buildCodeChallenge(codeVerifier)}`,
    PROVIDER.redirectUrl,
  );
});

test('closing the browser shows no error', async () => {
  const { services, getRequestBodies } = await renderSignIn();

  await signInWithProvider(services, null);

  expect(screen.queryByRole('status')).toBeNull();
  expect(getRequestBodies('POST /auth/oidc/login')).toEqual([]);
});

test('a provider error names the provider', async () => {
  const { services } = await renderSignIn();

  await signInWithProvider(services, `${PROVIDER.redirectUrl}?error=provider_error`);

  expect(await screen.findByText(/Club ID did not work/)).toBeOnTheScreen();
});
