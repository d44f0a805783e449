import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Keeps the display on while the screen has focus. */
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
