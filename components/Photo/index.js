export { ImageViewer } from './ImageViewer';
export { PhotoField } from './PhotoField';
export { StoredPhoto } from './StoredPhoto';
