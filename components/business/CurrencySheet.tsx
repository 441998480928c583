import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoResultsState } from '@/components/ui/NoResultsState';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { SearchField } from '@/components/ui/SearchField';
import { SheetList } from '@/components/ui/SheetList';
import { SheetModal, type SheetStateProps } from '@/components/ui/SheetModal';
import { type CurrencyCode, searchCurrencies } from '@/domain/currencies';

interface CurrencySheetProps extends SheetStateProps {
  selectedCurrency: CurrencyCode;
  notice?: string;
  onSelect: (currency: CurrencyCode) => void;
}

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  return (
    <SheetModal isOpen={props.isOpen} onClose={props.onClose} size="full">
      <CurrencyList {...props} />
    </SheetModal>
  );
}

function CurrencyList({ selectedCurrency, notice, onSelect, onClose }: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = searchCurrencies(searchText);
  const selectedFirst = [
    ...matches.filter(({ code }) => code === selectedCurrency),
    ...matches.filter(({ code }) => code !== selectedCurrency),
  ];

  function selectCurrency(currency: CurrencyCode): void {
    onClose();
    onSelect(currency);
  }

  return (
    <SheetList
      title={t('business.formats.currency')}
      header={
        <>
          {notice ? <Notice message={notice} /> : null}
          <SearchField
            placeholder={t('business.formats.searchCurrencies')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      items={selectedFirst}
      getKey={({ code }) => code}
      renderRow={({ code, name }) => (
        <RadioRow
          title={code}
          subtitle={name}
          isChecked={code === selectedCurrency}
          onPress={() => selectCurrency(code)}
        />
      )}
      emptyState={<NoResultsState />}
    />
  );
}
