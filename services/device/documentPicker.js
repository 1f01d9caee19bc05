import { getDocumentAsync } from 'expo-document-picker';
import { MEGABYTE } from '../../rules/limits';
import { readAssetBytes, releaseAsset } from './pickedAssets';

/**
 * Resolves to `{ name, bytes }`, or null if the user cancels. A file above `maxBytes` is not read,
 * and rejects with a user-facing message.
 */
export async function pickDocument({ mimeTypes, maxBytes }) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  if (canceled) return null;
  const [asset] = assets;
  try {
    if (asset.size > maxBytes) {
      throw new Error(`That is over the limit of ${maxBytes / MEGABYTE} MB.`);
    }
    return { name: asset.name, bytes: await readAssetBytes(asset) };
  } finally {
    releaseAsset(asset);
  }
}
