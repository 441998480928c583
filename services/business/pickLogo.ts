import type { PickerResult } from '@/device/PickerResult';
import { LIMITS } from '@/domain/limits';

import type { AppDependencies } from '../AppDependencies';

/** The picked value is the URI of a temporary, square PNG file. */
export async function pickLogo({ imagePicker, imageProcessor }: AppDependencies): Promise<PickerResult<string>> {
  const result = await imagePicker.pickImages(1);
  if (result.status !== 'picked') {
    return result;
  }

  const [image] = result.value;
  if (!image) {
    return { status: 'canceled' };
  }

  const logoUri = await imageProcessor.encodeImage(image.uri, {
    format: 'png',
    maxPixels: LIMITS.logoPixels,
    shouldCropToSquare: true,
  });
  return { status: 'picked', value: logoUri };
}
