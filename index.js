import 'intl-pluralrules';
import 'react-native-url-polyfill/auto';
import 'react-native-get-random-values';
import { API_URL, PRIVACY_POLICY_URL, SENTRY_DSN } from '@env';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import resolveApiUrl from './src/api/resolveApiUrl';
import createNativeServices from './src/services/native';

const apiUrl = resolveApiUrl(API_URL, { isDevelopment: __DEV__ });
const services = createNativeServices({
  apiUrl,
  privacyPolicyUrl: PRIVACY_POLICY_URL,
  sentryDsn: SENTRY_DSN,
});

const Root = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => Root);
