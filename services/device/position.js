import * as Location from 'expo-location';

const MAX_FIX_AGE_MS = 10_000;
// `requiredAccuracy` is in metres. It rejects a coarse fix that another app requested.
const LAST_KNOWN_FIX_OPTIONS = { maxAge: MAX_FIX_AGE_MS, requiredAccuracy: 100 };

let isPromptOpenOrRefused = false;

/**
 * Resolves to whether access is granted. After a refusal it does not prompt until the next launch.
 * `status` is not used, because Android reports an expired "Only this time" grant as "denied".
 */
async function requestPermission() {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (granted || !canAskAgain || isPromptOpenOrRefused) return granted;
  isPromptOpenOrRefused = true;
  const response = await Location.requestForegroundPermissionsAsync();
  isPromptOpenOrRefused = !response.granted;
  return response.granted;
}

const requestFix = () =>
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });

async function getRecentFix() {
  const fix = await Location.getLastKnownPositionAsync(LAST_KNOWN_FIX_OPTIONS);
  // On a clock that is behind, an old fix has a future timestamp, which passes `maxAge`.
  return fix && fix.timestamp <= Date.now() ? fix : null;
}

/**
 * Requests permission and starts one fix, so that a later getPosition() is fast. It resolves
 * without waiting for the fix, which the operating system keeps as its last known position.
 */
export async function preparePosition() {
  if (await requestPermission()) requestFix().catch(() => {});
}

/**
 * Resolves to a current `{ lat, lng }` or null, and never prompts. It may never settle, so callers
 * set a timeout.
 */
export async function getPosition() {
  try {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const { coords, timestamp } = (await getRecentFix()) ?? (await requestFix());
    const isCurrent = Date.now() - timestamp <= MAX_FIX_AGE_MS;
    return isCurrent ? { lat: coords.latitude, lng: coords.longitude } : null;
  } catch {
    // Location services are switched off.
    return null;
  }
}
