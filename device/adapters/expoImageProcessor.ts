import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoding, ImageProcessor } from '../ImageProcessor';

export const expoImageProcessor: ImageProcessor = {
  async encodeImage(uri, encoding) {
    const context = ImageManipulator.manipulate(uri);
    let sourceImage: ImageRef | undefined;
    let outputImage: ImageRef | undefined;

    try {
      // Only a rendered image has its dimensions after the EXIF orientation.
      sourceImage = await context.renderAsync();
      scheduleTransforms(context, sourceImage, encoding);
      outputImage = await context.renderAsync();

      const format = encoding.format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
      const result = await outputImage.saveAsync({ format, compress: encoding.quality ?? 1 });
      return result.uri;
    } finally {
      outputImage?.release();
      sourceImage?.release();
      context.release();
    }
  },
};

function scheduleTransforms(
  context: ImageManipulatorContext,
  { width, height }: ImageRef,
  { maxPixels, shouldCropToSquare }: ImageEncoding,
): void {
  const longerSide = shouldCropToSquare ? Math.min(width, height) : Math.max(width, height);

  if (shouldCropToSquare) {
    const originX = Math.floor((width - longerSide) / 2);
    const originY = Math.floor((height - longerSide) / 2);
    context.crop({ originX, originY, width: longerSide, height: longerSide });
  }
  if (longerSide > maxPixels) {
    context.resize(width >= height ? { width: maxPixels } : { height: maxPixels });
  }
}
