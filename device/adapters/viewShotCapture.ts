import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../ViewCapture';

export const viewShotCapture: ViewCapture = {
  async capturePng(view) {
    // The default iOS method can fail for a view that is outside the screen.
    const location = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });

    // iOS returns a path without a scheme.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
