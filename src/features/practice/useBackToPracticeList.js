import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Puts the Practice list directly under this screen, so that every way of going back shows it. */
const useBackToPracticeList = isEnabled => {
  const navigation = useNavigation();

  useEffect(() => {
    const state = navigation.getState();
    const [firstRoute] = state.routes;
    if (isEnabled && firstRoute.name === 'Tabs') {
      const params = { screen: 'Training', params: { tab: 'practice' } };
      const routes = [{ ...firstRoute, params }, state.routes.at(-1)];
      navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
    }
  }, [navigation, isEnabled]);
};

export default useBackToPracticeList;
