import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineItemSources } from '@/components/line-items/LineItemSources';
import { DraftGate } from '@/components/order-editor/DraftGate';
import { StackScreen } from '@/components/ui/StackScreen';

export default function AddItemsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <DraftGate>
      <StackScreen title={t('lineItems.several.title')} isModal>
        <LineItemSources />
      </StackScreen>
    </DraftGate>
  );
}
