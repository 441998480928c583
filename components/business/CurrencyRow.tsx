import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { CurrencyCode } from '@/domain/currencies';
import { useDisclosure } from '@/hooks/useDisclosure';

import { CurrencySheet } from './CurrencySheet';

interface CurrencyRowProps {
  currency: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
}

export function CurrencyRow({ currency, onChange }: CurrencyRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <ListRow icon="globe" title={t('business.formats.currency')} value={currency} onPress={sheet.open} />
      <CurrencySheet isOpen={sheet.isOpen} onClose={sheet.close} selectedCurrency={currency} onSelect={onChange} />
    </>
  );
}
