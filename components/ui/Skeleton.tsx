import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { ListGroup } from './ListGroup';

/** Pulses its children, which are `SkeletonBlock`s arranged like the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('rounded-input bg-track', className)} />;
}

export function SkeletonRow(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3.5">
      <SkeletonBlock className="size-11" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-3/4" />
        <SkeletonBlock className="h-3 w-1/2" />
      </View>
    </View>
  );
}

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <ListGroup>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </ListGroup>
    </Skeleton>
  );
}
