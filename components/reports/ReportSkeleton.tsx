import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/ui/Skeleton';

export function ReportSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="gap-3 p-4">
        <SkeletonBlock className="h-3 w-24" />
        <SkeletonBlock className="h-8 w-44" />
        <View className="flex-row items-end gap-6 px-4 pt-4">
          <SkeletonBlock className="h-24 flex-1" />
          <SkeletonBlock className="h-32 flex-1" />
          <SkeletonBlock className="h-14 flex-1" />
        </View>
      </Card>
      <Card>
        <SkeletonRow />
        <SkeletonRow />
      </Card>
    </Skeleton>
  );
}
