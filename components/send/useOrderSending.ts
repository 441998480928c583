import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageCapture } from '@/components/document/usePageCapture';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { SharedFile } from '@/device/ShareSheet';
import type { PurchaseOrder } from '@/domain/order';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { exportOrderPdf } from '@/services/documents/exportOrderPdf';
import { layoutOrder, listDocumentFileUris } from '@/services/documents/layoutOrder';
import { moveToExports } from '@/services/files/exportFiles';
import { listMissingFiles } from '@/services/files/storedFiles';
import type { OrderRecord } from '@/services/orders/findOrderRecord';
import { getOrder } from '@/services/orders/getOrder';
import { buildOrderMessage } from '@/services/orders/vendorMessages';

import { useSentTracking } from './useSentTracking';

export interface OrderSending {
  emailPdf: AsyncAction;
  sharePdf: AsyncAction;
  shareImage: AsyncAction;
  /** Opens the share sheet without marking the order as sent. */
  exportPdf: AsyncAction;
  /** Must be rendered for `shareImage` to work. */
  offscreenView: ReactElement | null;
}

export function useOrderSending({ order, vendorEmail }: OrderRecord, onSent: () => void): OrderSending {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveBusiness();
  const requestConfirmation = useConfirmation();
  const { recordMailResult, recordShareResult } = useSentTracking(order, onSent);
  const { capturePage, offscreenView } = usePageCapture();
  const { database, mailComposer, shareSheet } = dependencies;

  // The screen may not yet show a change that was saved a moment ago, so each file is built from the stored order.
  const readOrder = (): Promise<PurchaseOrder> => database.read((repositories) => getOrder(repositories, order.id));
  const createPdf = async (): Promise<SharedFile> => exportOrderPdf(dependencies, await readOrder(), profile);

  async function shareWithVendor(file: SharedFile): Promise<void> {
    await shareSheet.shareFile(file);
    await recordShareResult();
  }

  async function offerSharing(): Promise<void> {
    const answer = await requestConfirmation({
      icon: 'mail',
      title: t('send.noMailApp.title'),
      message: t('send.noMailApp.message'),
      confirmLabel: t('send.noMailApp.confirm'),
      declineLabel: t('common.cancel'),
    });
    if (answer === 'confirmed') {
      await shareWithVendor(await createPdf());
    }
  }

  const emailPdf = useAsyncAction(t('errors.pdfFailed'), async () => {
    if (!(await mailComposer.isAvailable())) {
      return offerSharing();
    }

    const storedOrder = await readOrder();
    const { uri } = await exportOrderPdf(dependencies, storedOrder, profile);
    const message = {
      ...buildOrderMessage(storedOrder, profile.business),
      recipient: vendorEmail,
      attachmentUris: [uri],
    };
    await recordMailResult(await mailComposer.composeMessage(message));
  });

  const shareImage = useAsyncAction(t('send.imageFailed'), async () => {
    const storedOrder = await readOrder();
    const missingUris = await listMissingFiles(dependencies, listDocumentFileUris(storedOrder, profile.business));
    const [firstPage] = layoutOrder(storedOrder, profile, missingUris);
    if (!firstPage) {
      throw new Error(`Order has no pages: orderId=${order.id}`);
    }

    const uri = await moveToExports(dependencies, await capturePage(firstPage), `${storedOrder.number}.png`);
    await shareWithVendor({ uri, mimeType: 'image/png' });
  });

  const sharePdf = useAsyncAction(t('errors.pdfFailed'), async () => shareWithVendor(await createPdf()));
  const exportPdf = useAsyncAction(t('errors.pdfFailed'), async () => shareSheet.shareFile(await createPdf()));

  return { emailPdf, sharePdf, shareImage, exportPdf, offscreenView };
}
