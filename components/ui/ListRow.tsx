import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/iconName';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  /** The current value of a setting. */
  value?: string;
  icon?: IconName;
  /** Shown instead of the icon tile. */
  leading?: ReactNode;
  /** Shown instead of the chevron of a pressable row. */
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel?: string;
  /** A separate control at the end of the row. */
  action?: ReactElement;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'switch' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    value,
    trailingLabel,
    action,
    onPress,
    role = 'button',
    isChecked,
    isDisabled,
    isLoading,
  } = props;
  const contentClass = clsx('min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4', !action && 'pr-4');

  return (
    <View className={clsx('flex-row items-center', action && 'pr-1')}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={[title, subtitle, value, trailingLabel].filter(Boolean).join(', ')}
          aria-checked={isChecked}
          aria-busy={isLoading}
          disabled={isDisabled || isLoading}
          onPress={() => onPress()}
          className={clsx(contentClass, 'active:bg-surfaceVariant', isDisabled && 'opacity-50')}
        >
          <ListRowContent {...props} />
        </Pressable>
      ) : (
        <View className={contentClass}>
          <ListRowContent {...props} />
        </View>
      )}
      {action}
    </View>
  );
}

function ListRowContent(props: ListRowProps): ReactElement {
  const { title, subtitle, subtitleLineCount = 2, value, icon, leading, trailing, action, onPress, isLoading } = props;
  const hasChevron = onPress !== undefined && trailing === undefined && action === undefined;

  return (
    <>
      {icon ? <IconTile icon={icon} isLoading={isLoading} /> : leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="label" numberOfLines={2} className="shrink">
            {title}
          </AppText>
          {value ? (
            <AppText color="foregroundMuted" className="shrink">
              {value}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="foregroundMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="foregroundMuted" /> : trailing}
    </>
  );
}
