import { File } from 'expo-file-system';

export const readAssetBytes = (asset) => new File(asset.uri).bytes();

/** Deletes `asset.uri`, which is the picker's copy in the cache directory. */
export function releaseAsset(asset) {
  const file = new File(asset.uri);
  if (file.exists) file.delete();
}
