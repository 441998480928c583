import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/iconName';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  /** An icon name, or a larger illustration. */
  graphic: IconName | ReactElement;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ graphic, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 pb-16 pt-8">
      {typeof graphic === 'string' ? (
        <View className="size-24 items-center justify-center rounded-full bg-accentSubtle">
          <Icon name={graphic} size={38} />
        </View>
      ) : (
        graphic
      )}
      <AppText role="heading" variant="heading" className="mt-3 max-w-[250px] text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="foregroundMuted" className="max-w-[300px] text-center">
          {message}
        </AppText>
      ) : null}
      <View className="mt-3 items-center gap-1">{action}</View>
    </View>
  );
}
