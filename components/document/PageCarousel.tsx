import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/designTokens';
import type { Page } from '@/documents/page';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { PageFrame } from './PageFrame';
import { PageStepper } from './PageStepper';

interface PageCarouselProps {
  pages: Page[];
  onPressPage: (pageIndex: number) => void;
}

/** Pages side by side, for use inside a vertical scroll view. */
export function PageCarousel({ pages, onPressPage }: PageCarouselProps): ReactElement {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredSize();
  const listRef = useRef<FlatList<Page>>(null);
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View className="-mx-5 -my-1.5" onLayout={onLayout}>
      <FlatList
        ref={listRef}
        data={pages}
        horizontal
        pagingEnabled
        scrollEnabled={pages.length > 1}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_pages, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item: page, index }) => (
          <Pressable
            role="button"
            aria-label={t('documents.enlargePage', { pageNumber: index + 1 })}
            onPress={() => onPressPage(index)}
            className="px-5 py-1.5 active:opacity-90"
          >
            <PageFrame page={page} width={width - 2 * SCREEN_MARGIN} />
          </Pressable>
        )}
      />
      <PageStepper
        pageIndex={pageIndex}
        pageCount={pages.length}
        onChange={(index) => listRef.current?.scrollToIndex({ index, animated: false })}
      />
    </View>
  );
}
