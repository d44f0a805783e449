import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

export default {
  async openUrl(url) {
    await ((await InAppBrowser.isAvailable()) ? InAppBrowser.open(url) : Linking.openURL(url));
  },

  /** Resolves to the URL that the session redirected to, or null if the user closed it. */
  async openAuthSession(url, redirectUrl) {
    const result = await InAppBrowser.openAuth(url, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};
