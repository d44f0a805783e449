import { useEffect } from 'react';
import { useServices } from './ServicesContext';

/** Keeps the display on while the component is mounted. */
const useKeepAwake = () => {
  const { keepAwake } = useServices();
  useEffect(() => {
    keepAwake.activateKeepAwake();
    return () => keepAwake.deactivateKeepAwake();
  }, [keepAwake]);
};

export default useKeepAwake;
