export async function readAssetBytes(asset) {
  URL.revokeObjectURL(asset.uri);
  return new Uint8Array(await asset.file.arrayBuffer());
}
