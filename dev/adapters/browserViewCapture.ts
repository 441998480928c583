import { toPng } from 'html-to-image';

import type { ViewCapture } from '@/device/ViewCapture';

export const browserViewCapture: ViewCapture = {
  async capturePng(view) {
    if (!(view instanceof HTMLElement)) {
      throw new TypeError('Expected view to be an HTMLElement');
    }
    return toPng(view, { includeQueryParams: true });
  },
};
