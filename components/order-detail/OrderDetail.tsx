import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { useOrderPages } from '@/components/document/documentHooks';
import { PageCarousel } from '@/components/document/PageCarousel';
import { useOrderActions } from '@/components/orders/useOrderActions';
import { ReceivingSection } from '@/components/receiving/ReceivingSection';
import { SendSheet } from '@/components/send/SendSheet';
import { useOrderSending } from '@/components/send/useOrderSending';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/closeScreen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextButton } from '@/components/ui/TextButton';

import { OrderActionRow } from './OrderActionRow';
import { OrderHistory } from './OrderHistory';
import type { OrderRecordProps } from './OrderRecordLoader';
import { OrderSummaryCard } from './OrderSummaryCard';
import { StaleDateNotice } from './StaleDateNotice';

export function OrderDetail({ record }: OrderRecordProps): ReactElement {
  const { t } = useTranslation();
  const { order } = record;
  // A route parameter holds the sheet's state, so that the editor's "Save & Send" can open it.
  const { sheet } = useLocalSearchParams<{ sheet?: 'send' }>();
  const closeSendSheet = (): void => router.setParams({ sheet: undefined });

  const pages = useOrderPages(order);
  const sending = useOrderSending(record, closeSendSheet);
  const { requestDeletion } = useOrderActions();

  return (
    <StackScreen title={order.number}>
      <ScreenScrollView>
        <StaleDateNotice order={order} />
        <OrderSummaryCard order={order} />
        <OrderActionRow record={record} sending={sending} />
        <ReceivingSection record={record} />
        <PageCarousel
          pages={pages}
          onPressPage={(pageIndex) =>
            router.navigate({ pathname: '/order-pages', params: { orderId: order.id, pageIndex } })
          }
        />
        {order.attachments.length > 0 && (
          <Section title={t('orderFiles.attachments.title')}>
            <AttachmentList attachments={order.attachments} />
          </Section>
        )}
        <OrderHistory record={record} />
        <TextButton
          label={t('orders.actions.delete')}
          icon="trash-2"
          isDestructive
          onPress={() => requestDeletion(order, closeScreen)}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('send.action')}
          icon="send"
          onPress={() => router.setParams({ sheet: 'send' })}
          className="grow"
        />
      </ActionBar>
      <SendSheet record={record} pages={pages} sending={sending} isOpen={sheet === 'send'} onClose={closeSendSheet} />
      {sending.offscreenView}
    </StackScreen>
  );
}
