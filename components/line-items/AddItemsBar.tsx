import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import type { DecimalString } from '@/domain/decimal';
import { useFormatter } from '@/hooks/useFormatter';
import { useDraftField } from '@/store/storeHooks';

interface AddItemsBarProps {
  itemCount: number;
  subtotal: DecimalString;
  onPress: () => void;
}

export function AddItemsBar({ itemCount, subtotal, onPress }: AddItemsBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const currency = useDraftField('currency');

  return (
    <ActionBar>
      <Button
        label={t('lineItems.several.submit', { count: itemCount, amount: formatAmount(subtotal, currency) })}
        isDisabled={itemCount === 0}
        onPress={onPress}
        className="grow"
      />
    </ActionBar>
  );
}
