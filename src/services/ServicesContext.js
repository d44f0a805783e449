import { createContext, useContext } from 'react';

/** The injected device services, plus `apiClient` and `liveSocket`. Thunks receive the same object. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
