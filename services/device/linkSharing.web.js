export const SHARE_VERB = 'Copy';

export async function shareLink(url) {
  await navigator.clipboard.writeText(url);
  return true;
}
