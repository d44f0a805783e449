import { useEffect, useState } from 'react';
import AppProviders from './src/AppProviders';
import { ErrorState } from './src/components';
import RootNavigator from './src/navigation/RootNavigator';
import createRuntime from './src/store/createRuntime';
import startRuntime from './src/store/startRuntime';

/** `services` are the device's adapters: native ones on the phone, stand-ins elsewhere. */
const App = ({ services }) => {
  const [runtime, setRuntime] = useState(() => createRuntime(services));
  const [startup, setStartup] = useState({ isReady: false, error: null });

  useEffect(() => {
    startRuntime(runtime).then(
      () => setStartup({ isReady: true, error: null }),
      error => {
        runtime.services.crashReporter.captureError(error);
        setStartup({ isReady: false, error });
      },
    );
  }, [runtime]);

  return (
    <AppProviders store={runtime.store} services={runtime.services}>
      {startup.isReady && <RootNavigator />}
      {startup.error && (
        <ErrorState error={startup.error} onRetry={() => setRuntime(createRuntime(services))} />
      )}
    </AppProviders>
  );
};

export default App;
