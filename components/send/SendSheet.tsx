import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageFrame } from '@/components/document/PageFrame';
import { StaleDateNotice } from '@/components/order-detail/StaleDateNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetStateProps } from '@/components/ui/SheetModal';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { Page } from '@/documents/page';
import type { OrderRecord } from '@/services/orders/findOrderRecord';

import { MissingEmailHint } from './MissingEmailHint';
import type { OrderSending } from './useOrderSending';

const THUMBNAIL_WIDTH = 54;

interface SendSheetProps extends SheetStateProps {
  record: OrderRecord;
  pages: Page[];
  sending: OrderSending;
}

export function SendSheet({ record, pages, sending, isOpen, onClose }: SendSheetProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useActiveBusiness();
  const { order, vendorEmail } = record;
  const { emailPdf, sharePdf, shareImage } = sending;
  const hasEmail = vendorEmail !== '';

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <View aria-hidden>{pages[0] && <PageFrame page={pages[0]} width={THUMBNAIL_WIDTH} />}</View>
        <View className="flex-1">
          <AppText role="heading" variant="title">
            {t('send.title', { number: order.number })}
          </AppText>
          <AppText color="foregroundMuted">
            {order.vendorSnapshot.name} · {t('send.pageCount', { count: pages.length })}
          </AppText>
        </View>
      </View>
      <StaleDateNotice order={order} />
      <Card>
        <ListRow
          icon="mail"
          title={t('send.email')}
          subtitle={hasEmail ? vendorEmail : t('send.emailHint')}
          isDisabled={!hasEmail}
          isLoading={emailPdf.isRunning}
          onPress={emailPdf.run}
        />
        {!hasEmail && <MissingEmailHint record={record} />}
      </Card>
      <ListGroup>
        <ListRow
          icon="share"
          title={t('send.sharePdf')}
          subtitle={t('send.sharePdfHint')}
          isLoading={sharePdf.isRunning}
          onPress={sharePdf.run}
        />
        {settings.shareAsImage && (
          <ListRow
            icon="image"
            title={t('send.shareImage')}
            subtitle={t('send.shareImageHint', { count: pages.length })}
            isLoading={shareImage.isRunning}
            onPress={shareImage.run}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
