import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** The open session (services/session/openSession.js), plus `signOut`. For hooks only. */
export const useSession = () => useContext(SessionContext);
