import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useOrderPages } from '@/components/document/documentHooks';
import { PageGallery } from '@/components/document/PageGallery';
import { OrderRecordLoader, type OrderRecordProps } from '@/components/order-detail/OrderRecordLoader';
import { StackScreen } from '@/components/ui/StackScreen';

export default function OrderPagesScreen(): ReactElement {
  return <OrderRecordLoader component={OrderPages} isModal />;
}

function OrderPages({ record: { order } }: OrderRecordProps): ReactElement {
  const { pageIndex } = useLocalSearchParams<{ pageIndex: string }>();
  const pages = useOrderPages(order);

  return (
    <StackScreen title={order.number} isModal>
      <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
        <PageGallery pages={pages} initialIndex={Number(pageIndex) || 0} />
      </SafeAreaView>
    </StackScreen>
  );
}
