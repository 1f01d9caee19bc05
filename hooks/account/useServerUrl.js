import { usePlatformServices } from '../common/usePlatformServices';
import { usePreferences } from '../common/usePreferences';

/** `clearServerUrl` is null when the build or the page's origin fixes the server. */
export function useServerUrl() {
  const { fixedServerUrl } = usePlatformServices();
  const [preferences, updatePreferences] = usePreferences();
  return {
    serverUrl: fixedServerUrl ?? preferences.serverUrl,
    clearServerUrl: fixedServerUrl ? null : () => updatePreferences({ serverUrl: null }),
  };
}
