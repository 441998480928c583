import type { ReactElement } from 'react';

import { BrandScreen } from '@/components/shell/BrandScreen';
import { NotFoundState } from '@/components/ui/NotFoundState';

export default function NotFoundScreen(): ReactElement {
  return (
    <BrandScreen>
      <NotFoundState />
    </BrandScreen>
  );
}
