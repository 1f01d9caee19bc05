export const readAssetBytes = async (asset) => new Uint8Array(await asset.file.arrayBuffer());

export const releaseAsset = (asset) => URL.revokeObjectURL(asset.uri);
