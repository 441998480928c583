import type { ImageEncoding } from '@/device/ImageProcessor';
import type { StoredFileUri } from '@/domain/storedFile';

import type { AppDependencies } from '../AppDependencies';
import { isStorageFullError } from '../isStorageFullError';

/** Keeps a PDF with ten photos, the logo and the fonts under 10 MB. */
const MAX_IMAGE_SIZE_BYTES = 850_000;

/** JPEG turns transparent pixels black, so a format that can have them is tried as PNG first. */
const PNG_ENCODINGS: ImageEncoding[] = [
  { format: 'png', maxPixels: 1600 },
  { format: 'png', maxPixels: 1000 },
];
const JPEG_ENCODINGS: ImageEncoding[] = [
  { format: 'jpeg', maxPixels: 1600, quality: 0.75 },
  { format: 'jpeg', maxPixels: 1400, quality: 0.55 },
  { format: 'jpeg', maxPixels: 1000, quality: 0.45 },
];

export interface StoredImage {
  fileUri: StoredFileUri;
  mimeType: string;
}

/** Returns the data URI of each image. A missing or undecodable file is left out, so that it blocks no export. */
export async function loadPrintImages(
  dependencies: AppDependencies,
  pngUris: (StoredFileUri | null)[],
  photos: StoredImage[] = [],
): Promise<Map<StoredFileUri, string>> {
  const { fileStore } = dependencies;
  const dataUris = new Map<StoredFileUri, string>();

  for (const fileUri of pngUris.filter((uri) => uri !== null)) {
    const uri = fileStore.getDocumentUri(fileUri);
    if ((await fileStore.getSizeBytes(uri)) !== null) {
      dataUris.set(fileUri, `data:image/png;base64,${await fileStore.readBase64(uri)}`);
    }
  }

  // One at a time, because a decoded photo can take 200 MB of memory.
  for (const photo of photos) {
    const dataUri = await downscalePhoto(dependencies, photo).catch(rethrowIfStorageFull);
    if (dataUri) {
      dataUris.set(photo.fileUri, dataUri);
    }
  }

  return dataUris;
}

async function downscalePhoto(
  { fileStore, imageProcessor }: AppDependencies,
  photo: StoredImage,
): Promise<string | null> {
  const encodings = /png|gif|webp/.test(photo.mimeType) ? [...PNG_ENCODINGS, ...JPEG_ENCODINGS] : JPEG_ENCODINGS;
  const encodedUris: string[] = [];

  try {
    for (const encoding of encodings) {
      // Later attempts start from the first result, so that the full-size photo is decoded only once.
      const sourceUri = encodedUris[0] ?? fileStore.getDocumentUri(photo.fileUri);
      const encodedUri = await imageProcessor.encodeImage(sourceUri, encoding);
      encodedUris.push(encodedUri);

      const sizeBytes = (await fileStore.getSizeBytes(encodedUri)) ?? 0;
      if (sizeBytes <= MAX_IMAGE_SIZE_BYTES) {
        return `data:image/${encoding.format};base64,${await fileStore.readBase64(encodedUri)}`;
      }
    }
    return null;
  } finally {
    await Promise.allSettled(encodedUris.map((encodedUri) => fileStore.deleteFile(encodedUri)));
  }
}

function rethrowIfStorageFull(error: unknown): null {
  if (isStorageFullError(error)) {
    throw error;
  }
  return null;
}
