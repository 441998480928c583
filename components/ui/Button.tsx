import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/iconName';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { containerClass: 'border-accent bg-accent', contentColor: 'onAccent' },
  outline: { containerClass: 'border-foreground', contentColor: 'foreground' },
  dialogOutline: { containerClass: 'border-onDialog', contentColor: 'onDialog' },
  dialogDanger: { containerClass: 'border-dialogDanger', contentColor: 'dialogDanger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  className,
}: ButtonProps): ReactElement {
  const { containerClass, contentColor } = VARIANTS[variant];
  // The spinner replaces the icon, or covers the label when there is none, so that the button keeps its width.
  const isLabelCovered = isLoading && !icon;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full border py-2 active:opacity-70',
        isCompact ? 'min-h-11 px-3.5' : 'min-h-[50px] px-5',
        isDisabled && 'opacity-40',
        containerClass,
        className,
      )}
    >
      {icon && (isLoading ? <Spinner color={contentColor} /> : <Icon name={icon} size={18} color={contentColor} />)}
      <AppText
        variant={isCompact ? 'body' : 'label'}
        weight={isCompact ? 'semibold' : 'bold'}
        color={contentColor}
        className={clsx('shrink text-center', isLabelCovered && 'opacity-0')}
      >
        {label}
      </AppText>
      {isLabelCovered && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner color={contentColor} />
        </View>
      )}
    </Pressable>
  );
}
