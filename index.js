import './services/device/polyfills';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from './App';
import { loadStoredAccount } from './redux/storedAccount';
import { deviceLock } from './services/device/deviceLock';
import { webReleases } from './services/offline/webReleases';
import { registerBackgroundSync } from './services/session/backgroundSync';
import { getFixedServerUrl } from './settings/serverUrl';

function ProductionApp() {
  return (
    <App
      deviceLock={deviceLock}
      pushChannel={null}
      releases={Platform.OS === 'web' ? webReleases : null}
      fixedServerUrl={getFixedServerUrl()}
    />
  );
}

registerBackgroundSync(loadStoredAccount);
registerRootComponent(ProductionApp);
