import { useState } from 'react';

import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { type DecimalString, sumDecimals } from '@/domain/decimal';
import { getLineItemSchema, type LineItemDetails, type LineItemInput } from '@/domain/lineItem';
import { calculateLineTotal } from '@/domain/totals';

interface ReorderSelection {
  /** The selected items by item key, in the order of their selection. */
  inputs: Map<string, LineItemInput>;
  /** Null deselects the item. */
  setInput: (itemKey: string, input: LineItemInput | null) => void;
  lineItems: LineItemDetails[];
  firstInvalidInput: LineItemInput | undefined;
  subtotal: DecimalString;
}

export function useReorderSelection(): ReorderSelection {
  const { business } = useActiveBusiness();
  const [inputs, setInputs] = useState(new Map<string, LineItemInput>());

  function setInput(itemKey: string, input: LineItemInput | null): void {
    const nextInputs = new Map(inputs);
    if (input) {
      nextInputs.set(itemKey, input);
    } else {
      nextInputs.delete(itemKey);
    }
    setInputs(nextInputs);
  }

  const schema = getLineItemSchema(business.decimalSep);
  const results = [...inputs.values()].map((input) => ({ input, lineItem: schema.safeParse(input).data }));
  const lineItems = results.flatMap(({ lineItem }) => lineItem ?? []);

  return {
    inputs,
    setInput,
    lineItems,
    firstInvalidInput: results.find(({ lineItem }) => !lineItem)?.input,
    subtotal: sumDecimals(lineItems.map(calculateLineTotal)),
  };
}
