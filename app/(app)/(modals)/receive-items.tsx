import type { ReactElement } from 'react';

import { OrderRecordLoader } from '@/components/order-detail/OrderRecordLoader';
import { ReceiptForm } from '@/components/receiving/ReceiptForm';

export default function ReceiveItemsScreen(): ReactElement {
  return <OrderRecordLoader component={ReceiptForm} isModal />;
}
