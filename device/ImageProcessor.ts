export interface ImageEncoding {
  /** The limit for the longer side. A smaller image is not enlarged. */
  maxPixels: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1; applies to JPEG only. */
  quality?: number;
  shouldCropToSquare?: boolean;
}

export interface ImageProcessor {
  /** Resolves to the URI of a temporary file with the upright, re-encoded image. */
  encodeImage(uri: string, encoding: ImageEncoding): Promise<string>;
}
