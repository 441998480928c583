import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { CurrencyCode } from '@/domain/currencies';
import { CURRENCY_FORMATS, formatAmount, type NumberFormat } from '@/domain/numberFormat';
import { useDisclosure } from '@/hooks/useDisclosure';

const SAMPLE_AMOUNT = '1234.5';

interface CurrencyFormatRowProps {
  currency: CurrencyCode;
  format: NumberFormat;
  onChange: (changes: Partial<NumberFormat>) => void;
}

export function CurrencyFormatRow({ currency, format, onChange }: CurrencyFormatRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const title = t('business.formats.currencyFormat');

  return (
    <>
      <ListRow
        icon="dollar-sign"
        title={title}
        value={formatAmount(SAMPLE_AMOUNT, currency, format)}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        <SegmentedControl
          options={[
            { value: '.', label: t('business.formats.decimalPoint') },
            { value: ',', label: t('business.formats.decimalComma') },
          ]}
          selectedValue={format.decimalSep}
          onSelect={(decimalSep) => onChange({ decimalSep })}
        />
        <ListGroup>
          {CURRENCY_FORMATS.map((currencyFormat) => (
            <RadioRow
              key={currencyFormat}
              title={formatAmount(SAMPLE_AMOUNT, currency, { ...format, currencyFormat })}
              subtitle={t(`business.formats.${currencyFormat}`)}
              isChecked={currencyFormat === format.currencyFormat}
              onPress={() => onChange({ currencyFormat })}
            />
          ))}
        </ListGroup>
        <Button label={t('common.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
