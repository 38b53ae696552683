export {
  type Addressing,
  addressOf,
  mediaUrl,
  READABLE_COLUMNS,
  readableColumns,
  signedMediaUrl,
  toMediaFile,
  toReadable,
} from './addresses';
export { defineMediaHolder, type HolderRules } from './holders';
export { eraseFilesOf } from './tasks';
export { loadMedia, ownImageId, ownUpload, ownUploadIds } from './uploads';
