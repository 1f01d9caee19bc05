import '../services/device/polyfills';
import { registerRootComponent } from 'expo';
import App from '../App';
import { loadStoredAccount } from '../redux/storedAccount';
import { registerBackgroundSync } from '../services/session/backgroundSync';
import { devDeviceLock } from './app/devDeviceLock';
import { createLocalPushChannel } from './app/localPushChannel';

const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL;
const pushChannel = createLocalPushChannel(apiUrl);

function DevApp() {
  return (
    <App
      deviceLock={devDeviceLock}
      pushChannel={pushChannel}
      releases={null}
      fixedServerUrl={apiUrl}
    />
  );
}

registerBackgroundSync(loadStoredAccount);
registerRootComponent(DevApp);
