import type { ReactElement } from 'react';

import { OrderDetail } from '@/components/order-detail/OrderDetail';
import { OrderRecordLoader } from '@/components/order-detail/OrderRecordLoader';

export default function OrderDetailScreen(): ReactElement {
  return <OrderRecordLoader component={OrderDetail} />;
}
