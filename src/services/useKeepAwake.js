import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './ServicesContext';

/** Keeps the display on while the calling screen is focused. */
const useKeepAwake = () => {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activateKeepAwake();
      return () => keepAwake.deactivateKeepAwake();
    }, [keepAwake]),
  );
};

export default useKeepAwake;
