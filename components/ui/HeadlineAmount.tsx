import type { ReactElement } from 'react';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/designTokens';

import { AppText } from './AppText';

const MAX_DISPLAY_LENGTH = 12;

/** The main amount of a card. A long one is set smaller, so that it stays on one line. */
export function HeadlineAmount({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant={text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}
