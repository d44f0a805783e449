import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import imagePicker from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('resolves to the picked photo', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///1.jpg', fileName: '1.jpg', type: 'image/jpeg' }],
  });

  expect(await imagePicker.pickPhoto()).toEqual({
    uri: 'file:///1.jpg',
    name: '1.jpg',
    type: 'image/jpeg',
  });
});

test('resolves to null on cancel', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.takePhoto()).toBeNull();
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
])('rejects errorCode=%s with code=%s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(imagePicker.takePhoto()).rejects.toMatchObject({ code });
});
