import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { useToast } from '@/contexts/ToastContext';
import { type CalendarDate, getRecordedDate, type ZonedTimestamp } from '@/domain/dates';
import { createCompletionTimestamp } from '@/domain/orderStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useToday';
import { useUpdateOrderMutation } from '@/store/orderApi';

interface CompletionDateFieldProps {
  orderId: string;
  completedAt: ZonedTimestamp;
}

export function CompletionDateField({ orderId, completedAt }: CompletionDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [updateOrder] = useUpdateOrderMutation();
  const showToast = useToast();
  const today = useToday();

  const save = useAsyncAction(t('errors.saveFailed'), async (date: CalendarDate) => {
    await updateOrder({ orderId, completedAt: createCompletionTimestamp(date) }).unwrap();
    showToast(t('orders.completionDateSaved'));
  });

  return (
    <View className="mt-3">
      <DateField
        label={t('orders.completedOn')}
        date={getRecordedDate(completedAt)}
        maxDate={today}
        onChange={save.run}
      />
    </View>
  );
}
