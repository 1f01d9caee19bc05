/** A browser sends queued items only while a Tabard tab is open. */
export function registerBackgroundSync() {}
