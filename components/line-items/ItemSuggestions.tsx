import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { PurchasedItem } from '@/domain/purchasedItem';
import { useFormatter } from '@/hooks/useFormatter';
import { useSuggestItemsQuery } from '@/store/purchasedItemApi';

import { usePurchasedItemFilter } from './usePurchasedItemFilter';
import { useUnitRateFormatter } from './useUnitRateFormatter';

interface ItemSuggestionsProps {
  description: string;
  onSelect: (item: PurchasedItem) => void;
}

export function ItemSuggestions({ description, onSelect }: ItemSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const formatUnitRate = useUnitRateFormatter();
  const filter = usePurchasedItemFilter();
  // The initial description and a selected one need no suggestions.
  const [acceptedDescription, setAcceptedDescription] = useState(description);
  const isTyping = description.trim() !== '' && description !== acceptedDescription;
  const { data: items = [] } = useSuggestItemsQuery({ ...filter, searchText: description }, { skip: !isTyping });

  function selectItem(item: PurchasedItem): void {
    setAcceptedDescription(item.description);
    onSelect(item);
  }

  function describeSource(item: PurchasedItem): string {
    return item.vendorId === filter.vendorId
      ? t('lineItems.sameVendor', { date: formatDate(item.orderDate) })
      : item.vendorName;
  }

  if (!isTyping || items.length === 0) {
    return null;
  }

  return (
    <ListGroup>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="foregroundMuted"
        className="bg-surfaceVariant px-4 py-2"
      >
        {t('lineItems.orderedBefore')}
      </AppText>
      {items.map((item) => (
        <ListRow
          key={item.itemKey}
          icon="rotate-ccw"
          title={item.description}
          subtitle={`${formatUnitRate(item)} · ${describeSource(item)}`}
          trailing={null}
          onPress={() => selectItem(item)}
        />
      ))}
    </ListGroup>
  );
}
