import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import secureStorage from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test.each([
  [{ password: 'stored' }, 'stored'],
  [false, null],
])('getItem maps the Keychain result %j to %j', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await secureStorage.getItem('tokens')).toBe(expected);
});

test('setItem keeps the value out of backups', async () => {
  await secureStorage.setItem('tokens', 'value');

  expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'value', {
    service: 'app.tenring.tokens',
    accessible: 'this-device-only',
  });
});
