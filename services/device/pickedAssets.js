import { File } from 'expo-file-system';

/** `asset.uri` is the picker's copy in the cache directory, which is deleted once it is read. */
export async function readAssetBytes(asset) {
  const file = new File(asset.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
