import 'intl-pluralrules';
import 'react-native-url-polyfill/auto';
import 'react-native-get-random-values';
import { API_URL, SENTRY_DSN } from '@env';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import createNativeServices from './src/services/native';

const apiUrl = __DEV__ ? API_URL || 'http://localhost:8000' : API_URL;
const services = createNativeServices({ apiUrl, sentryDsn: SENTRY_DSN });

const Root = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => Root);
