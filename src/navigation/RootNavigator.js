import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useIsSignedIn } from '../features/auth/hooks';
import { selectOwnMemberships } from '../features/clubs/clubsSlice';
import MembershipLoadingScreen from '../features/clubs/screens/MembershipLoadingScreen';
import WelcomeScreen from '../features/clubs/screens/WelcomeScreen';
import { useTheme } from '../theme';
import { DEEP_LINK_SCREENS, listRoutes } from './featureRoutes';
import SessionEffects from './SessionEffects';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const renderRoutes = group =>
  listRoutes(group).map(([name, { screen, options }]) => (
    <Stack.Screen key={name} name={name} component={screen} options={options} />
  ));

// `initialRouteName` puts Home under a deep-linked screen.
const buildLinking = hasClub => ({
  prefixes: ['tenring://'],
  config: { screens: DEEP_LINK_SCREENS, initialRouteName: hasClub ? 'Tabs' : undefined },
});

const useNavigationTheme = () => {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
};

const RootNavigator = () => {
  const theme = useNavigationTheme();
  const isSignedIn = useIsSignedIn();
  const clubCount = useSelector(state => selectOwnMemberships(state)?.length);
  const hasClub = isSignedIn && clubCount > 0;

  // The first screen is the initial one. `lastUnhandled` opens a link that arrived while signed
  // out as soon as its screen exists.
  return (
    <NavigationContainer linking={buildLinking(hasClub)} theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {hasClub && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {hasClub && renderRoutes('club')}
        {isSignedIn && clubCount === undefined && (
          <Stack.Screen name="MembershipLoading" component={MembershipLoadingScreen} />
        )}
        {isSignedIn && clubCount === 0 && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {renderRoutes(isSignedIn ? 'account' : 'signedOut')}
        {renderRoutes('always')}
      </Stack.Navigator>
      {isSignedIn && <SessionEffects />}
    </NavigationContainer>
  );
};

export default RootNavigator;
