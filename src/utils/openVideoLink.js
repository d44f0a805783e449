import { Linking } from 'react-native';
import { isWebUrl } from './validation';

// Info.plist and AndroidManifest.xml declare the scheme of each `probeUrl`.
const VIDEO_APPS = [
  { domains: ['youtube.com', 'youtu.be'], probeUrl: 'vnd.youtube://' },
  { domains: ['vimeo.com'], probeUrl: 'vimeo://app.vimeo.com' },
  { domains: ['twitch.tv'], probeUrl: 'twitch://open' },
];

const findVideoApp = url => {
  const { hostname } = new URL(url);
  return VIDEO_APPS.find(({ domains }) =>
    domains.some(domain => hostname === domain || hostname.endsWith(`.${domain}`)),
  );
};

/** Opens `url` in its video app if that is installed, otherwise in the `browser` service. */
const openVideoLink = async (url, browser) => {
  if (!isWebUrl(url)) {
    throw new Error('url must have the http or https scheme');
  }
  const app = findVideoApp(url);
  const isInstalled = app && (await Linking.canOpenURL(app.probeUrl));
  // Each app claims its web links, so the system hands it videos, channels and playlists alike.
  await (isInstalled ? Linking.openURL(url) : browser.openUrl(url));
};

export default openVideoLink;
