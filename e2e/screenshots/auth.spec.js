const { randomUUID } = require('node:crypto');
const { signInWithProvider } = require('../support/auth');
const { expect, pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

captureScreen('SignIn', { login: null, link: '/sign-in' });
captureScreen('SignIn', {
  name: 'SignIn-federated',
  login: null,
  link: '/sign-in',
  prepare: async page => {
    await signInWithProvider(page, 'robin@example.org');
    await expect(page.getByRole('dialog')).toBeVisible();
  },
});
captureScreen('SignUp', { login: null, link: '/sign-up' });
captureScreen('ForgotPassword', { login: null, link: '/forgot-password' });
captureScreen('ForgotPassword', {
  name: 'ForgotPassword-sent',
  login: null,
  link: () => `/forgot-password?email=nina.${randomUUID().slice(0, 4)}@example.org`,
  prepare: async (page, t) => {
    await pressButton(page, t('auth:forgotPassword.submit'));
    await expect(page.getByText(t('auth:forgotPassword.sentTitle'))).toBeVisible();
  },
});
captureScreen('ResetPassword', { login: null, link: '/reset-password/token' });
captureScreen('ChangePassword', { login: 'athlete', link: '/settings/password' });
