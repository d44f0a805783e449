import { Linking } from 'react-native';
import openVideoLink from './openVideoLink';

const browser = { openUrl: jest.fn() };

const installApp = scheme =>
  Linking.canOpenURL.mockImplementation(async url => url.startsWith(`${scheme}://`));

test.each([
  ['vnd.youtube', 'https://www.youtube.com/watch?v=abc'],
  ['vnd.youtube', 'https://youtu.be/abc'],
  ['vimeo', 'https://vimeo.com/123'],
  ['twitch', 'https://www.twitch.tv/club'],
])('the installed %s app opens %s', async (scheme, url) => {
  installApp(scheme);

  await openVideoLink(url, browser);

  expect(Linking.openURL).toHaveBeenCalledWith(url);
  expect(browser.openUrl).not.toHaveBeenCalled();
});

test.each([
  'https://vimeo.com/123',
  'https://example.org/video',
  'https://notyoutube.com/watch',
  'https://youtube.com.example.org/watch',
])('the in-app browser opens %s when only YouTube is installed', async url => {
  installApp('vnd.youtube');

  await openVideoLink(url, browser);

  expect(browser.openUrl).toHaveBeenCalledWith(url);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(['tel:123', 'file:///video.mp4', 'tenring://settings'])('rejects %s', async url => {
  await expect(openVideoLink(url, browser)).rejects.toThrow('http or https');
});
