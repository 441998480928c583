import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { calculateFraction } from '@/domain/decimal';
import { calculateOrderProgress, sortLinesByProgress } from '@/domain/receipt';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { OrderRecord } from '@/services/orders/findOrderRecord';
import { remindVendor } from '@/services/receiving/remindVendor';

import { useProgressFormatter } from './useProgressFormatter';

const INITIAL_LINE_COUNT = 3;
const LINE_COUNT_INCREMENT = 50;

/** What has arrived so far, and the reminder for what has not. */
export function ReceivingSection({ record }: { record: OrderRecord }): ReactElement | null {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { business } = useActiveBusiness();
  const formatProgress = useProgressFormatter();
  const [visibleLineCount, setVisibleLineCount] = useState(INITIAL_LINE_COUNT);
  const remind = useAsyncAction(t('receiving.reminder.failed'), () => remindVendor(dependencies, record, business));

  const { order, receipts } = record;
  const reminderButton = (
    <TextButton
      label={t('receiving.reminder.action')}
      icon="bell"
      isLoading={remind.isRunning}
      onPress={remind.run}
      className="bg-surfaceVariant"
    />
  );

  if (receipts.length === 0) {
    return order.status === 'delayed' ? <ListGroup>{reminderButton}</ListGroup> : null;
  }

  const progress = calculateOrderProgress(order.lineItems, receipts);
  const outstandingLines = progress.filter((line) => !line.isFullyReceived);
  const sortedLines = sortLinesByProgress(progress);

  return (
    <Section
      title={t('receiving.progress', {
        receivedCount: progress.length - outstandingLines.length,
        count: progress.length,
      })}
    >
      <ListGroup>
        {sortedLines.slice(0, visibleLineCount).map((line) => (
          <View key={line.lineItem.id} className="px-4 py-3">
            <AppText weight="semibold" numberOfLines={1}>
              {line.lineItem.description}
            </AppText>
            <AppText variant="caption" color="foregroundMuted" className="mb-1.5">
              {formatProgress(line)}
            </AppText>
            <ProgressBar fraction={calculateFraction(line.receivedQuantity, line.lineItem.quantity)} />
          </View>
        ))}
        {sortedLines.length > visibleLineCount && (
          <TextButton
            label={t('common.showMore')}
            onPress={() => setVisibleLineCount(visibleLineCount + LINE_COUNT_INCREMENT)}
          />
        )}
        {outstandingLines.length > 0 && order.status !== 'canceled' && reminderButton}
      </ListGroup>
    </Section>
  );
}
