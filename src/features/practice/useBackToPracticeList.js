import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Puts the Practice list directly under this screen, so that every way of going back shows it. */
const useBackToPracticeList = isEnabled => {
  const navigation = useNavigation();

  useEffect(() => {
    const { routes, routeNames } = navigation.getState();
    if (isEnabled && routeNames.includes('Tabs')) {
      // A route that keeps its key stays mounted. After a deep link there may be no Tabs route yet.
      const tabsRoute = {
        ...routes.find(route => route.name === 'Tabs'),
        name: 'Tabs',
        params: { screen: 'Training', params: { tab: 'practice' } },
      };
      navigation.reset({ index: 1, routes: [tabsRoute, routes.at(-1)] });
    }
  }, [navigation, isEnabled]);
};

export default useBackToPracticeList;
