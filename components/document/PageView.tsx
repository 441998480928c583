import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DOCUMENT_COLORS } from '@/documents/documentColors';
import type { Page } from '@/documents/page';

import { PageElementView } from './PageElementView';

interface PageViewProps {
  page: Page;
  width: number;
  /** Called once for each image on the page, when it has loaded or failed to load. */
  onImageSettled?: () => void;
}

/** Draws the page at one unit per point and scales the result, so that text keeps its proportions at any width. */
export const PageView = memo(function PageView({ page, width, onImageSettled }: PageViewProps): ReactElement {
  const scale = width / page.width;

  return (
    <View
      testID="document-page"
      style={{ width, height: page.height * scale, overflow: 'hidden', backgroundColor: DOCUMENT_COLORS.paper }}
    >
      <View style={{ width: page.width, height: page.height, transformOrigin: 'top left', transform: [{ scale }] }}>
        {page.elements.map((element, index) => (
          <PageElementView key={index} {...element} onImageSettled={onImageSettled} />
        ))}
      </View>
    </View>
  );
});
