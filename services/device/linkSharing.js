import { Share } from 'react-native';

export const SHARE_VERB = 'Share';

/** Opens the share sheet, which includes Copy. Resolves to true if the app copied `url` itself. */
export async function shareLink(url) {
  await Share.share({ message: url });
  return false;
}
