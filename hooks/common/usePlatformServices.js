import { createContext, useContext } from 'react';

export const PlatformServicesContext = createContext(null);

/** The services that the entry point passed to App. */
export const usePlatformServices = () => useContext(PlatformServicesContext);
