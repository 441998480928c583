import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/constants/iconName';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** For a `label` that is unclear without its surroundings. */
  accessibilityLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isDestructive = false,
  isLoading = false,
  className,
}: TextButtonProps): ReactElement {
  const color = isDestructive ? 'danger' : 'actionText';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 shrink flex-row items-center justify-center gap-1.5 active:opacity-60',
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={17} color={color} />}
      <AppText weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
