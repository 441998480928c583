import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/designTokens';
import type { IconName } from '@/constants/iconName';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  size,
  color = 'foregroundMuted',
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx('size-11 items-center justify-center rounded-full active:opacity-50', className)}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
