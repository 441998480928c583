import type { ImageProcessor } from '@/device/ImageProcessor';

/** In a browser, expo-image-manipulator resamples in JavaScript, which blocks the page for seconds per photo. */
export const browserImageProcessor: ImageProcessor = {
  async encodeImage(uri, { format, maxPixels, quality, shouldCropToSquare }) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();

    const shorterSide = Math.min(image.width, image.height);
    const { width, height } = shouldCropToSquare ? { width: shorterSide, height: shorterSide } : image;
    const scale = Math.min(1, maxPixels / Math.max(width, height));

    const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
    const cropX = (image.width - width) / 2;
    const cropY = (image.height - height) / 2;
    canvas.getContext('2d')?.drawImage(image, cropX, cropY, width, height, 0, 0, canvas.width, canvas.height);

    return URL.createObjectURL(await canvas.convertToBlob({ type: `image/${format}`, quality }));
  },
};
