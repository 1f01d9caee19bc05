import { Linking } from 'react-native';
import { showToast } from './toast';

/** Opens the dialler. The "(0)" of "+44 (0)7700 900123" is not dialled. */
export const dialPhoneNumber = (phone) =>
  Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(() =>
    showToast(`This device can’t make calls. Dial ${phone}.`, { tone: 'danger' }),
  );
