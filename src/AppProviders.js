import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { ConfirmationProvider, ErrorBoundary, ToastProvider } from './components';
import { selectThemeMode } from './features/settings/settingsSlice';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider, useTheme } from './theme';

const Background = ({ children }) => {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.background, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
};

const SelectedTheme = ({ children }) => (
  <ThemeProvider mode={useSelector(selectThemeMode)}>
    <Background>{children}</Background>
  </ThemeProvider>
);

const AppProviders = ({ store, services, children }) => (
  <GestureHandlerRootView>
    <KeyboardProvider>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SelectedTheme>
            <ErrorBoundary onError={services.crashReporter.captureError}>
              <ToastProvider>
                <ConfirmationProvider>{children}</ConfirmationProvider>
              </ToastProvider>
            </ErrorBoundary>
          </SelectedTheme>
        </StoreProvider>
      </ServicesContext>
    </KeyboardProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  background: { flex: 1 },
});

export default AppProviders;
