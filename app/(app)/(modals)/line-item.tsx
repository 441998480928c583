import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LineItemForm } from '@/components/line-items/LineItemForm';
import { DraftGate } from '@/components/order-editor/DraftGate';
import { StackScreen } from '@/components/ui/StackScreen';

export default function LineItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { lineItemId } = useLocalSearchParams<{ lineItemId?: string }>();
  // "Add another" remounts the form, which empties it and focuses its first field.
  const [formKey, setFormKey] = useState(0);

  return (
    <DraftGate>
      <StackScreen title={lineItemId ? t('lineItems.edit') : t('lineItems.add')} isModal>
        <LineItemForm key={formKey} lineItemId={lineItemId} onAddAnother={() => setFormKey(formKey + 1)} />
      </StackScreen>
    </DraftGate>
  );
}
