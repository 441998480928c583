import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/iconName';
import { useThemeColors } from '@/contexts/ThemeContext';
import type { OrderStatus } from '@/domain/order';

export const STATUS_ICONS: Record<OrderStatus, IconName> = {
  pending: 'clock',
  delayed: 'alert-triangle',
  completed: 'check',
  canceled: 'x',
};

interface StatusChipProps {
  status: OrderStatus;
  /** Draws the chip at the size of a button, with a chevron. */
  isControl?: boolean;
}

export function StatusChip({ status, isControl = false }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <View
      className={clsx(
        'flex-row items-center rounded-full',
        isControl ? 'min-h-11 justify-center gap-1 px-2' : 'gap-1 px-2.5 py-[3px]',
      )}
      style={{ backgroundColor: colors[`${status}Fill`] }}
    >
      <Icon name={STATUS_ICONS[status]} size={isControl ? 15 : 13} color={status} />
      <AppText variant={isControl ? 'body' : 'caption'} weight="semibold" color={status}>
        {t(`orders.status.${status}`)}
      </AppText>
      {isControl && <Icon name="chevron-down" size={16} color={status} />}
    </View>
  );
}
