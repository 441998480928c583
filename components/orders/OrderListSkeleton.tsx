import type { ReactElement } from 'react';

import { Card, CardFooter } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/ui/Skeleton';

const CARD_COUNT = 4;

export function OrderListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_value, index) => (
        <Card key={index}>
          <SkeletonRow />
          <CardFooter className="py-3.5">
            <SkeletonBlock className="h-4 w-24" />
            <SkeletonBlock className="h-3 w-28" />
          </CardFooter>
        </Card>
      ))}
    </Skeleton>
  );
}
