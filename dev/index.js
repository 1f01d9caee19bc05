import '../services/device/polyfills';
import { registerRootComponent } from 'expo';
import App from '../App';
import { devDeviceLock } from './app/devDeviceLock';

function DevApp() {
  return (
    <App
      deviceLock={devDeviceLock}
      pushChannel={null}
      releases={null}
      fixedServerUrl={process.env.EXPO_PUBLIC_DEV_API_URL}
    />
  );
}

registerRootComponent(DevApp);
