import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SheetStateProps } from '@/components/ui/SheetModal';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDeviceComponents } from '@/contexts/DeviceComponentsContext';
import { ORDER_STATUSES, type OrderStatus, type PurchaseOrder } from '@/domain/order';
import { isOverdue } from '@/domain/orderStatus';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

import { STATUS_ICONS } from './StatusChip';
import { useStatusChange } from './useStatusChange';

interface StatusSheetProps extends SheetStateProps {
  order: Pick<PurchaseOrder, 'id' | 'status' | 'expectedDate'>;
}

export function StatusSheet({ order, isOpen, onClose }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const { CalendarDatePicker } = useDeviceComponents();
  const { formatDate } = useFormatter();
  const { changeStatus } = useStatusChange(order.id);
  const requestConfirmation = useConfirmation();
  const today = useToday();
  const datePicker = useDisclosure();

  async function selectStatus(status: OrderStatus): Promise<void> {
    if (status !== 'pending' || !order.expectedDate || !isOverdue(order.expectedDate, today)) {
      return changeStatus({ status });
    }

    const answer = await requestConfirmation({
      icon: 'calendar',
      title: t('orders.overdue.title'),
      message: t('orders.overdue.message', { date: formatDate(order.expectedDate) }),
      confirmLabel: t('orders.overdue.confirm'),
      declineLabel: t('orders.overdue.decline'),
    });
    if (answer === 'confirmed') {
      datePicker.open();
    } else if (answer === 'declined') {
      await changeStatus({ status });
    }
  }

  return (
    <>
      <OptionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('orders.actions.changeStatus')}
        options={ORDER_STATUSES.map((value) => ({
          value,
          label: t(`orders.status.${value}`),
          icon: STATUS_ICONS[value],
        }))}
        selectedValue={order.status}
        onSelect={selectStatus}
      />
      <CalendarDatePicker
        isOpen={datePicker.isOpen}
        onClose={datePicker.close}
        title={t('editor.expectedDate')}
        initialDate={today}
        onSelect={(expectedDate) => changeStatus({ status: 'pending', expectedDate })}
      />
    </>
  );
}
