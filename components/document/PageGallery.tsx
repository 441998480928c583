import { createContext, type ReactElement, use, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { SCREEN_MARGIN } from '@/constants/designTokens';
import type { Page } from '@/documents/page';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { PageFrame } from './PageFrame';
import { PageStepper } from './PageStepper';

const MAX_ZOOM_SCALE = 3;
const MOUNTED_PAGE_COUNT = 3;
const VERTICAL_MARGIN = 10;

/** Pages reach the gallery's items through this context, so that an edit does not rebuild the gallery's gestures. */
const GalleryContentContext = createContext<{ pages: Page[]; width: number; height: number }>({
  pages: [],
  width: 0,
  height: 0,
});

/** Fills its parent with one page at a time. Swiping turns the page; pinching and double-tapping zoom. */
export function PageGallery({ pages, initialIndex = 0 }: { pages: Page[]; initialIndex?: number }): ReactElement {
  const { width, height, onLayout } = useMeasuredSize();
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const pageCount = pages.length;

  // An edit or another template can remove the current page.
  useEffect(() => {
    if (pageIndex >= pageCount) {
      galleryRef.current?.setIndex(pageCount - 1);
    }
  }, [pageIndex, pageCount]);

  const gallery = useMemo(
    () => (
      <Gallery
        ref={galleryRef}
        data={Array.from({ length: pageCount }, (_value, index) => index)}
        renderItem={renderGalleryPage}
        initialIndex={initialIndex}
        onIndexChange={setPageIndex}
        maxScale={MAX_ZOOM_SCALE}
        windowSize={MOUNTED_PAGE_COUNT}
        tapOnEdgeToItem={false}
      />
    ),
    [pageCount, initialIndex],
  );

  return (
    <>
      <View className="flex-1" onLayout={onLayout}>
        <GalleryContentContext value={{ pages, width, height }}>{gallery}</GalleryContentContext>
      </View>
      <PageStepper
        pageIndex={pageIndex}
        pageCount={pageCount}
        onChange={(index) => galleryRef.current?.setIndex(index)}
      />
    </>
  );
}

function renderGalleryPage(pageIndex: number): ReactElement {
  return <GalleryPage pageIndex={pageIndex} />;
}

function GalleryPage({ pageIndex }: { pageIndex: number }): ReactElement | null {
  const { pages, width, height } = use(GalleryContentContext);
  const page = pages[pageIndex];
  if (!page) {
    return null;
  }

  const scale = Math.min((width - 2 * SCREEN_MARGIN) / page.width, (height - 2 * VERTICAL_MARGIN) / page.height);
  return <PageFrame page={page} width={page.width * Math.max(scale, 0)} />;
}
