import type { StoredFileUri } from './storedFile';

export interface Attachment {
  id: string;
  fileUri: StoredFileUri;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** The image formats that both iOS and Android decode. */
const IMAGE_MIME_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|bmp|heic|heif)$/;

export function isImageAttachment({ mimeType }: Pick<Attachment, 'mimeType'>): boolean {
  return IMAGE_MIME_TYPE_PATTERN.test(mimeType);
}
