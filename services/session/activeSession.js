// The app and the background task share one JavaScript runtime. Only the active session replays the
// queues, so they never both do.

let activeSession = null;

export const getActiveSession = () => activeSession;

/**
 * Stops the previous session's replay, and returns a function that stops that of `session`. A
 * request that is already in flight may finish, which is harmless because writes are idempotent.
 */
export function activateSession(session) {
  activeSession?.stopReplay();
  activeSession = session;
  return () => {
    session.stopReplay();
    if (activeSession === session) activeSession = null;
  };
}
