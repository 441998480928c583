import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Page } from '@/documents/page';

import { PageView } from './PageView';

const PAPER_SHADOW = { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.14)' };

/** A page as a sheet of paper on the screen. */
export function PageFrame({ page, width }: { page: Page; width: number }): ReactElement {
  return (
    <View className="overflow-hidden rounded-md" style={PAPER_SHADOW}>
      <PageView page={page} width={width} />
    </View>
  );
}
