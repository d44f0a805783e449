import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import browser from './browser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: jest.fn(), open: jest.fn(), openAuth: jest.fn() },
}));

test('opens the system browser on a phone without an in-app one', async () => {
  InAppBrowser.isAvailable.mockResolvedValue(false);

  await browser.openUrl('https://example.org');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org');
});

test.each([
  [{ type: 'success', url: 'tenring://callback?code=1' }, 'tenring://callback?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the auth result %j resolves to %s', async (result, expected) => {
  InAppBrowser.openAuth.mockResolvedValue(result);

  expect(await browser.openAuthSession('https://example.org', 'tenring://callback')).toBe(expected);
});
