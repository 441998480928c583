import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { formatDecimalInput } from '@/domain/decimalInput';
import { useFormatter } from '@/hooks/useFormatter';
import { useDraftField } from '@/store/storeHooks';

/** Offers the tax of the draft's last line. It is not a default, because an unnoticed tax would change the total. */
export function PreviousTaxButton({ onPress }: { onPress: (taxText: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const { formatPercent } = useFormatter();
  const taxPercent = useDraftField('lineItems').at(-1)?.taxPercent ?? '0';
  if (taxPercent === '0') {
    return null;
  }

  return (
    <TextButton
      label={t('lineItems.usePreviousTax', { percent: formatPercent(taxPercent) })}
      onPress={() => onPress(formatDecimalInput(taxPercent, business.decimalSep))}
      className="-mt-2 self-end"
    />
  );
}
