import { SHARE_VERB, shareLink } from '../../services/device/linkSharing';
import { showToast } from '../../utils/toast';

/** Button props that share `url` on a phone and copy it in a browser. */
export function useLinkSharing(url) {
  async function shareUrl() {
    try {
      if (await shareLink(url)) showToast('Address copied');
    } catch {
      showToast('That didn’t work. Select the address and copy it.', { tone: 'danger' });
    }
  }
  return { label: `${SHARE_VERB} address`, icon: 'link-outline', onPress: shareUrl };
}
