import pTimeout from 'p-timeout';
import { type ReactElement, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { DOCUMENT_COLORS } from '@/documents/documentColors';
import { listImageUris, type Page } from '@/documents/page';

import { PageView } from './PageView';

/** A4 at 150 dpi. */
const MIN_IMAGE_WIDTH_PIXELS = 1240;
const DRAW_TIMEOUT_MS = 15_000;

interface CaptureRequest {
  page: Page;
  width: number;
  /** Called for the layout and for each image. */
  onPartReady: () => void;
}

interface PageCapture {
  /** Must be rendered. It holds the page outside the screen during a capture. */
  offscreenView: ReactElement | null;
  /** Resolves to the URI of a temporary PNG file. */
  capturePage: (page: Page) => Promise<string>;
}

export function usePageCapture(): PageCapture {
  const { viewCapture } = useDependencies();
  const viewRef = useRef<View>(null);
  const [request, setRequest] = useState<CaptureRequest | null>(null);

  function drawPage(page: Page): Promise<void> {
    const width = Math.max(page.width, Math.ceil(MIN_IMAGE_WIDTH_PIXELS / PixelRatio.get()));
    let pendingPartCount = listImageUris(page).length + 1;

    return new Promise((resolve) => {
      function handlePartReady(): void {
        pendingPartCount -= 1;
        if (pendingPartCount === 0) {
          // An image appears in the frame after its load event.
          requestAnimationFrame(() => resolve());
        }
      }
      setRequest({ page, width, onPartReady: handlePartReady });
    });
  }

  async function capturePage(page: Page): Promise<string> {
    try {
      await pTimeout(drawPage(page), { milliseconds: DRAW_TIMEOUT_MS });
      if (!viewRef.current) {
        throw new Error('Cannot capture the page: offscreenView is not mounted');
      }
      return await viewCapture.capturePng(viewRef.current);
    } finally {
      setRequest(null);
    }
  }

  const offscreenView = request && (
    <View aria-hidden className="absolute left-full top-0" style={{ width: request.width }}>
      <View
        ref={viewRef}
        testID="page-capture"
        collapsable={false}
        onLayout={request.onPartReady}
        style={{ backgroundColor: DOCUMENT_COLORS.paper }}
      >
        <PageView page={request.page} width={request.width} onImageSettled={request.onPartReady} />
      </View>
    </View>
  );

  return { offscreenView, capturePage };
}
