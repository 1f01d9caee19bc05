import * as Location from 'expo-location';

const MAX_FIX_AGE_MS = 10_000;

/** Prompts only if the user has not yet decided. Resolves to whether access is granted. */
export async function requestPositionPermission() {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status !== 'undetermined') return permission.granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Resolves to a current `{ lat, lng }` or null. It may never settle, so callers set a timeout. */
export async function getPosition() {
  try {
    if (!(await requestPositionPermission())) return null;
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    const isCurrent = Date.now() - timestamp <= MAX_FIX_AGE_MS;
    return isCurrent ? { lat: coords.latitude, lng: coords.longitude } : null;
  } catch {
    // Location services are switched off.
    return null;
  }
}
