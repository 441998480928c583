import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '@/constants/designTokens';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className }: CardProps): ReactElement {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-divider bg-surface', className)}
      style={CARD_SHADOW}
    >
      {children}
    </View>
  );
}

/** The cream strip at the bottom of a card. Its children wrap, so that an amount is never truncated. */
export function CardFooter({ children, className = 'py-2.5' }: CardProps): ReactElement {
  return (
    <View className={clsx('flex-row flex-wrap items-center justify-between gap-x-3 bg-surfaceVariant px-4', className)}>
      {children}
    </View>
  );
}
