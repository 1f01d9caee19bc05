import { File } from 'expo-file-system';

/** On phones, onCameraReady already means that a picture can be taken. */
export const waitForCameraFrames = async () => {};

export const readTemporaryImage = (uri) => new File(uri).bytes();

/** Temporary images are in the cache directory, which signing out does not clear. */
export const deleteTemporaryImage = (uri) => new File(uri).delete();
