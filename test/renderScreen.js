import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import AppProviders from '../src/AppProviders';
import { createTestRuntime } from './createTestRuntime';

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

/**
 * Renders `Screen` with route `params` on top of a screen named `Previous`. The other options are
 * those of `createTestRuntime`. `onNavigate` records `(name, params)` of each outgoing navigation.
 */
export const renderScreen = async (Screen, { params, ...options } = {}) => {
  const runtime = await createTestRuntime(options);
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();

  render(
    <AppProviders store={runtime.store} services={runtime.services}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));

  return { ...runtime, onNavigate, getRouteName: () => navigationRef.getCurrentRoute().name };
};
