import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/constants/iconName';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface NoticeProps {
  message: string;
  icon?: IconName;
  isError?: boolean;
  /** A text button under the message. */
  action?: ReactNode;
  onDismiss?: () => void;
}

export function Notice({ message, icon = 'info', isError = false, action, onDismiss }: NoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      aria-live="polite"
      className={clsx(
        'flex-row gap-3 rounded-2xl px-4 pt-3',
        isError ? 'bg-dangerFill' : 'bg-accentSubtle',
        !action && 'pb-3',
      )}
    >
      <Icon name={isError ? 'alert-triangle' : icon} color={isError ? 'danger' : 'foreground'} />
      <View className="flex-1">
        <AppText>{message}</AppText>
        <View className="flex-row">{action}</View>
      </View>
      {onDismiss && <IconButton icon="x" label={t('common.dismiss')} onPress={onDismiss} className="-m-3" />}
    </View>
  );
}
