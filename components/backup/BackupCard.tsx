import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, CardFooter } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';

const TONES = {
  success: { icon: 'check-circle', color: 'completed', fillClass: 'bg-completedFill' },
  warning: { icon: 'alert-circle', color: 'pending', fillClass: 'bg-pendingFill' },
} as const;

interface BackupCardProps {
  tone: keyof typeof TONES;
  title: string;
  subtitle: string;
  footer?: string;
}

export function BackupCard({ tone, title, subtitle, footer }: BackupCardProps): ReactElement {
  const { icon, color, fillClass } = TONES[tone];

  return (
    <Card>
      <View className="flex-row items-center gap-3 p-4">
        <View className={clsx('size-12 items-center justify-center rounded-full', fillClass)}>
          <Icon name={icon} size={24} color={color} />
        </View>
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="foregroundMuted">{subtitle}</AppText>
        </View>
      </View>
      {footer ? (
        <CardFooter>
          <AppText weight="semibold" className="shrink">
            {footer}
          </AppText>
        </CardFooter>
      ) : null}
    </Card>
  );
}
